import { buyingRoles, contactInput } from '@sales-crm/core/accounts/schema';
import { summariseCustomer } from '@sales-crm/core/accounts/summary';
import type { Row } from '@sales-crm/core/database/tables';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { CheckField, ChipsField } from '../common/fields/ChoiceFields';
import { RecordField } from '../common/fields/RecordField';
import { TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { none } from '../common/options';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';

const roleOptions = [...buyingRoles.map((value) => ({ value, label: t(`customers.contacts.roles.${value}`) })), none];

function ContactForm({ contact, ...defaults }: { contact?: Row<'contacts'>; accountId?: string; isPrimary: boolean }) {
  const { form, saveThen } = useRecordForm('contacts', contactInput, contact, { ...defaults, buyingRole: null });
  return (
    <FormPage
      title={t(contact ? 'customers.contacts.editTitle' : 'customers.contacts.newTitle')}
      form={form}
      onSubmit={saveThen(useGoBack())}
    >
      {!contact && !defaults.accountId && (
        <RecordField name="accountId" label={t('customers.fields.accountId')} table="accounts" required />
      )}
      <TextField name="name" label={t('customers.contacts.name')} kind="name" required autoFocus={!contact} />
      <TextField name="title" label={t('customers.fields.jobTitle')} />
      <TextField name="phone" label={t('customers.fields.phone')} kind="phone" />
      <TextField name="mobile" label={t('customers.contacts.mobile')} kind="phone" />
      <TextField name="email" label={t('customers.fields.email')} kind="email" />
      <ChipsField name="buyingRole" label={t('customers.contacts.role')} options={roleOptions} />
      <TextField name="notes" label={t('customers.fields.notes')} kind="notes" />
      <CheckField
        name="isPrimary"
        label={t('customers.contacts.isPrimary')}
        hint={t('customers.contacts.isPrimaryHint')}
      />
      <CheckField name="doNotContact" label={t('customers.fields.doNotContact')} />
    </FormPage>
  );
}

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { id, accountId } = route.params ?? {};
  const summary = useQuery(summariseCustomer, accountId ? { accountId } : null);
  if (accountId && !summary) return null;
  return (
    <WithRecord table="contacts" id={id}>
      {(contact) => (
        <ContactForm contact={contact} accountId={accountId} isPrimary={summary?.primaryContact === null} />
      )}
    </WithRecord>
  );
}
