import { accountInput } from '@sales-crm/core/accounts/schema';
import type { Row } from '@sales-crm/core/database/tables';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { CheckField } from '../common/fields/ChoiceFields';
import { TagsField, TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { Heading } from '../common/Text';
import { useRecordForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';
import { CustomFieldInputs } from '../customFields/CustomFieldInputs';
import { DuplicateNotice } from '../leads/DuplicateNotice';
import { PositionField } from './PositionField';

const field = (name: Exclude<keyof typeof accountInput.shape, 'custom'>) => ({
  name,
  label: t(`customers.fields.${name}`),
});

function Lookalikes({ id }: { id: string }) {
  const [company, email, phone] = useWatch({ name: ['name', 'email', 'phone'] }) as (string | undefined)[];
  return <DuplicateNotice company={company} email={email} phone={phone} excludeId={id} />;
}

function CustomerForm({ account, onAdded }: { account?: Row<'accounts'>; onAdded(id: string): void }) {
  const goBack = useGoBack();
  const { form, id, saveThen } = useRecordForm('accounts', accountInput, account);
  return (
    <FormPage
      title={t(account ? 'customers.editTitle' : 'customers.newTitle')}
      form={form}
      onSubmit={saveThen(account ? goBack : onAdded)}
    >
      <TextField {...field('name')} kind="name" required autoFocus={!account} />
      {!account && <Lookalikes id={id} />}
      <TextField {...field('industry')} />
      <TextField {...field('phone')} kind="phone" />
      <TextField {...field('email')} kind="email" />
      <TextField {...field('website')} kind="url" />
      <TextField {...field('address')} kind="notes" />
      <PositionField />
      <Heading>{t('customers.billing')}</Heading>
      <TextField {...field('billingAddress')} kind="notes" />
      <TextField {...field('taxNumber')} kind="code" />
      <TextField {...field('paymentTerms')} />
      <CheckField {...field('taxExempt')} hint={t('customers.taxExemptHint')} />
      <Heading>{t('customers.moreDetails')}</Heading>
      <TextField {...field('pinnedNote')} kind="notes" hint={t('customers.pinnedNoteHint')} />
      <TagsField />
      <CustomFieldInputs table="accounts" />
      <CheckField {...field('doNotContact')} />
    </FormPage>
  );
}

export const CustomerFormScreen = ({ route, navigation }: ScreenProps<'CustomerForm'>) => (
  <WithRecord table="accounts" id={route.params?.id}>
    {(account) => <CustomerForm account={account} onAdded={(id) => navigation.replace('Customer', { id })} />}
  </WithRecord>
);
