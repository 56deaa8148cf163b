import type { Row } from '@sales-crm/core/database/tables';
import { quoteDetailsInput } from '@sales-crm/core/quotes/input';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { DateField } from '../common/fields/DateField';
import { TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';
import { LinkFields } from './LinkFields';
import { quoteName } from './quoteName';

function DetailsForm({ quote }: { quote: Row<'quotes'> }) {
  const { form, saveThen } = useRecordForm('quotes', quoteDetailsInput, quote);
  return (
    <FormPage title={t('quotes.details')} subtitle={quoteName(quote)} form={form} onSubmit={saveThen(useGoBack())}>
      <LinkFields />
      {quote.kind === 'quotation' && <DateField name="validUntil" label={t('quotes.validUntil')} />}
      <TextField name="customerReference" label={t('quotes.customerReference')} />
      <TextField name="notes" label={t('quotes.notes')} hint={t('quotes.notesHint')} kind="notes" />
      <TextField name="terms" label={t('quotes.terms')} kind="notes" />
    </FormPage>
  );
}

export const QuoteDetailsScreen = ({ route }: ScreenProps<'QuoteDetails'>) => (
  <WithRecord table="quotes" id={route.params.id}>
    {(quote) => <DetailsForm quote={quote} />}
  </WithRecord>
);
