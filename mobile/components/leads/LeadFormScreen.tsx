import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { leadInput } from '@sales-crm/core/leads/schema';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { Button, IconButton } from '../common/Button';
import { CheckField, ChipsField } from '../common/fields/ChoiceFields';
import { TagsField, TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';
import { CustomFieldInputs } from '../customFields/CustomFieldInputs';
import { DuplicateNotice } from './DuplicateNotice';
import { settableStatuses, sourceOptions } from './options';

/** Sits under its own field, where it stays in view above the keyboard. */
function DuplicatesOf({ name, leadId }: { name: 'company' | 'phone' | 'email'; leadId: string }) {
  return <DuplicateNotice {...{ [name]: useWatch({ name }) as string | null | undefined }} excludeId={leadId} />;
}

function ReasonField() {
  const isDisqualified = useWatch({ name: 'status' }) === 'disqualified';
  return isDisqualified && <TextField name="disqualifiedReason" label={t('leads.reason')} />;
}

const BLANK = { source: 'other', status: 'new' } as const;

function LeadForm({ lead }: { lead?: Row<'leads'> }) {
  const navigation = useNavigation();
  const { form, id, saveThen, startAnother } = useRecordForm('leads', leadInput, lead, BLANK);
  const [lastSaved, setLastSaved] = useState<string>();
  // Leads captured in a row come from the same place.
  const addAnother = saveThen(() => {
    const { company, source, tags } = form.getValues();
    setLastSaved((company as string).trim());
    startAnother({ ...BLANK, source, tags });
  });
  const importButton = (
    <IconButton
      label={t('leads.phoneContacts.title')}
      icon="book"
      onPress={() => navigation.navigate('PhoneContacts')}
    />
  );
  return (
    <FormPage
      // A fresh page scrolls to the top and puts the cursor in the first field.
      key={id}
      title={t(lead ? 'leads.editTitle' : 'leads.newTitle')}
      subtitle={lastSaved && t('leads.saved', { company: lastSaved })}
      form={form}
      onSubmit={saveThen(useGoBack())}
      actions={!lead && importButton}
      footer={!lead && <Button label={t('leads.saveAndAdd')} kind="link" onPress={addAnother} />}
    >
      <TextField name="company" label={t('leads.company')} kind="name" required autoFocus={!lead} />
      <DuplicatesOf name="company" leadId={id} />
      <TextField name="contactName" label={t('leads.contactName')} kind="name" />
      <TextField name="phone" label={t('leads.phone')} kind="phone" />
      <DuplicatesOf name="phone" leadId={id} />
      <TextField name="email" label={t('leads.email')} kind="email" />
      <DuplicatesOf name="email" leadId={id} />
      <TextField name="jobTitle" label={t('leads.jobTitle')} kind="name" />
      <ChipsField name="source" label={t('leads.source')} options={sourceOptions} />
      <ChipsField name="status" label={t('leads.status')} options={settableStatuses} />
      <ReasonField />
      <TextField name="notes" label={t('leads.notes')} kind="notes" />
      <TagsField />
      <CustomFieldInputs table="leads" />
      <CheckField name="doNotContact" label={t('contact.doNotContact')} hint={t('leads.doNotContactHint')} />
    </FormPage>
  );
}

export const LeadFormScreen = ({ route }: ScreenProps<'LeadForm'>) => (
  <WithRecord table="leads" id={route.params?.id}>
    {(lead) => <LeadForm lead={lead} />}
  </WithRecord>
);
