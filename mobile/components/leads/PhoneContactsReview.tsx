import { StackActions, useNavigation } from '@react-navigation/native';
import { importInput, leadFromContact, type PhoneContact } from '@sales-crm/core/leads/phoneContacts';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { newId, saveAll } from '../../store/edits';
import { showDone } from '../../store/toasts';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { ChipsField } from '../common/fields/ChoiceFields';
import { TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';
import { DuplicateNotice } from './DuplicateNotice';
import { sourceOptions } from './options';

function ReviewCard({ index, onLeaveOut }: { index: number; onLeaveOut(): void }) {
  const lead = useWatch({ name: `leads.${index}` }) as ReturnType<typeof leadFromContact> | undefined;
  if (!lead) return null;
  const { company, contactName, phone, email } = lead;
  const name = contactName || company;
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text strong>{name}</Text>
          <Text size="small" tone="quiet">
            {dotted(phone, email)}
          </Text>
        </View>
        <IconButton label={t('leads.phoneContacts.leaveOut', { name })} icon="x" onPress={onLeaveOut} />
      </View>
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

/** Shows what would be imported, with its duplicates, and takes the companies that the address book lacks. */
export function PhoneContactsReview({ contacts, onEmptied }: { contacts: PhoneContact[]; onEmptied(): void }) {
  const navigation = useNavigation();
  const { form, submit } = useForm(importInput, { source: 'other', leads: contacts.map(leadFromContact) });
  const { fields, remove } = useFieldArray({ control: form.control, name: 'leads' });
  const count = fields.length;
  const importAll = submit(async ({ source, leads }) => {
    await saveAll(leads.map((lead) => ({ table: 'leads', id: newId(), payload: { ...lead, source } })));
    showDone(t('leads.phoneContacts.done', { count }));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Leads' }));
  });
  return (
    <FormPage
      title={t('leads.phoneContacts.review')}
      form={form}
      submitLabel={t('leads.phoneContacts.submit', { count })}
      onSubmit={importAll}
    >
      <ChipsField name="source" label={t('leads.source')} options={sourceOptions} />
      {fields.map(({ id }, index) => (
        <ReviewCard key={id} index={index} onLeaveOut={() => (count > 1 ? remove(index) : onEmptied())} />
      ))}
    </FormPage>
  );
}
