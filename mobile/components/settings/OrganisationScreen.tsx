import { organisationInput } from '@sales-crm/core/team/schema';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { CheckField } from '../common/fields/ChoiceFields';
import { DecimalField, TagsField, TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { CurrencyField } from './CurrencyField';

const settingsInput = organisationInput.pick({
  name: true,
  currency: true,
  timeZone: true,
  taxRatePct: true,
  discountApprovalPct: true,
  caseCategories: true,
  trackingEnabled: true,
});

export function OrganisationScreen() {
  const { form, saveThen } = useRecordForm('organisations', settingsInput, useViewer().org);
  return (
    <FormPage title={t('settings.organisation')} form={form} onSubmit={saveThen(useGoBack())}>
      <TextField name="name" label={t('auth.organisationName')} kind="name" required />
      <CurrencyField />
      <TextField name="timeZone" label={t('settings.timeZone')} hint={t('settings.timeZoneHint')} kind="url" />
      <DecimalField name="taxRatePct" label={t('settings.taxRate')} />
      <DecimalField name="discountApprovalPct" label={t('settings.limit')} hint={t('settings.limitHint')} />
      <TagsField name="caseCategories" label={t('settings.categories')} hint={t('settings.categoriesHint')} />
      <CheckField name="trackingEnabled" label={t('settings.tracking')} hint={t('settings.trackingHint')} />
    </FormPage>
  );
}
