import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { importInput, leadFromContact, pickedTwice, type PhoneContact } from '@sales-crm/core/leads/phoneContacts';
import { useMemo, useState } from 'react';
import { FormProvider, useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { newId, saveAll } from '../../store/edits';
import { showDone } from '../../store/toasts';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { ChipsField } from '../common/fields/ChoiceFields';
import { TextField } from '../common/fields/TextField';
import { FormError } from '../common/FormPage';
import { Page } from '../common/Page';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';
import { DuplicateNotice } from './DuplicateNotice';
import { sourceOptions } from './options';

function ReviewCard({ index, isRepeat, onLeaveOut }: { index: number; isRepeat: boolean; onLeaveOut(): void }) {
  const lead = useWatch({ name: `leads.${index}` }) as ReturnType<typeof leadFromContact> | undefined;
  if (!lead) return null;
  const { company, contactName, phone, email } = lead;
  const name = contactName || company;
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text strong numberOfLines={2}>
            {name}
          </Text>
          {[phone, email].filter(Boolean).map((detail) => (
            <Text key={detail} size="small" tone="quiet" numberOfLines={1}>
              {detail}
            </Text>
          ))}
        </View>
        <IconButton label={t('leads.phoneContacts.leaveOut', { name })} icon="x" onPress={onLeaveOut} />
      </View>
      {isRepeat && (
        <Text size="small" tone="amber">
          {t('leads.phoneContacts.pickedTwice')}
        </Text>
      )}
      <TextField
        name={`leads.${index}.company`}
        label={t('leads.company')}
        aria-label={t('leads.phoneContacts.companyOf', { name })}
        kind="name"
        required
      />
      <DuplicateNotice company={company} phone={phone} email={email} />
    </Card>
  );
}

interface Props {
  contacts: PhoneContact[];
  /** Returns to the list, with those that were not left out and the companies typed for them. */
  onBack(kept: PhoneContact[]): void;
}

/** Shows what would be imported, with its duplicates, and takes the companies that the address book lacks. */
export function PhoneContactsReview({ contacts, onBack }: Props) {
  const navigation = useNavigation();
  const [kept, setKept] = useState(contacts);
  const repeats = useMemo(() => pickedTwice(kept), [kept]);
  const { form, submit } = useForm(importInput, { source: 'other', leads: contacts.map(leadFromContact) });
  const { fields, remove } = useFieldArray({ control: form.control, name: 'leads' });
  const typed = useWatch({ control: form.control, name: 'leads' });
  const lacking = typed.filter(({ company }) => !company.trim()).length;
  const count = fields.length;

  // The back button, Android's own and iOS's swipe all lead to the list first.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') return navigation.dispatch(action);
    onBack(kept.map((contact, index) => ({ ...contact, company: typed[index]?.company ?? '' })));
  });

  function leaveOut(index: number) {
    if (count === 1) return onBack([]);
    remove(index);
    setKept(kept.filter((_, each) => each !== index));
  }

  const importAll = submit(async ({ source, leads }) => {
    await saveAll(leads.map((lead) => ({ table: 'leads', id: newId(), payload: { ...lead, source } })));
    showDone(t('leads.phoneContacts.done', { count }));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Leads' }));
  });
  return (
    <FormProvider {...form}>
      <Page
        title={t('leads.phoneContacts.review')}
        footer={
          <>
            <FormError />
            {lacking > 0 && (
              <Text size="small" tone="amber" className="text-center">
                {t('leads.phoneContacts.needCompany', { count: lacking })}
              </Text>
            )}
            <Button label={t('leads.phoneContacts.submit', { count })} onPress={importAll} />
          </>
        }
      >
        <ChipsField name="source" label={t('leads.source')} options={sourceOptions} />
        {fields.map(({ id }, index) => (
          <ReviewCard
            key={id}
            index={index}
            isRepeat={repeats.includes(kept[index]?.id ?? '')}
            onLeaveOut={() => leaveOut(index)}
          />
        ))}
      </Page>
    </FormProvider>
  );
}
