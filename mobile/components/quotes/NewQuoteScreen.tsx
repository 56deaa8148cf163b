import { quoteDetailsInput, quoteInput, type LineEdit } from '@sales-crm/core/quotes/input';
import { quoteKinds } from '@sales-crm/core/quotes/schema';
import type { Row } from '@sales-crm/core/database/tables';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { newId, save } from '../../store/edits';
import { Button } from '../common/Button';
import { ChipsField } from '../common/fields/ChoiceFields';
import { Page } from '../common/Page';
import { useForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';
import { ProductPicker } from './editor/ProductPicker';
import { LinkFields } from './LinkFields';

const startInput = quoteDetailsInput
  .pick({ accountId: true, dealId: true, contactId: true })
  .extend({ kind: quoteInput.shape.kind });
const kindOptions = quoteKinds.map((value) => ({ value, label: t(`quotes.kinds.${value}`) }));

/** The draft is made with its first products, so that a false start uses up no number. */
function NewQuote({ accountId, deal, onMade }: { accountId?: string; deal?: Row<'deals'>; onMade(id: string): void }) {
  const [id] = useState(() => newId());
  const [start, setStart] = useState<z.output<typeof startInput> | null>(null);
  const { form, submit } = useForm(startInput, {
    kind: 'quotation',
    accountId: deal?.accountId ?? accountId,
    dealId: deal?.id,
    contactId: deal?.contactId ?? undefined,
  });
  const kind = useWatch({ control: form.control, name: 'kind' }) ?? 'quotation';
  const create = async (lines: LineEdit[]) => onMade(await save('quotes', { ...start, lines }, id));
  return (
    <FormProvider {...form}>
      <Page
        title={t(`quotes.newOfKind.${kind}`)}
        footer={<Button label={t('quotes.chooseProducts')} onPress={submit(setStart)} />}
      >
        <ChipsField name="kind" label={t('quotes.kind')} hint={t(`quotes.kindHints.${kind}`)} options={kindOptions} />
        <LinkFields />
      </Page>
      {start && <ProductPicker accountId={start.accountId} onAdd={create} onClose={() => setStart(null)} />}
    </FormProvider>
  );
}

export const NewQuoteScreen = ({ route: { params }, navigation }: ScreenProps<'NewQuote'>) => (
  <WithRecord table="deals" id={params?.dealId}>
    {(deal) => (
      <NewQuote accountId={params?.accountId} deal={deal} onMade={(id) => navigation.replace('Quote', { id })} />
    )}
  </WithRecord>
);
