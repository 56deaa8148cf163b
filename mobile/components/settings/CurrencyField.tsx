import { currencyCodes } from '@sales-crm/core/money/currencies';
import { t } from '../../i18n/i18n';
import { PickerField } from '../common/fields/ChoiceFields';

const options = currencyCodes.map((code) => ({ value: code, label: code }));

export const CurrencyField = () => (
  <PickerField name="currency" label={t('auth.currency')} hint={t('settings.currencyHint')} options={options} />
);
