import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { sharePdf } from '../../device/pdf';
import { t } from '../../i18n/i18n';
import { removeWithUndo, save } from '../../store/edits';
import { readDocument, readQuote } from '../../store/quoteSteps';
import { showDone } from '../../store/toasts';
import { useGoBack } from '../common/Page';
import { printableOf } from './pdf/printable';

type Quote = Row<'quotes'>;

/** What can be done with a quote both in the editor and on its page. */
export function useQuoteMenu() {
  const navigation = useNavigation();
  const goBack = useGoBack();
  return {
    share: async (quote: Quote) => sharePdf(printableOf(await readDocument(quote))),
    remove: (quote: Quote) => removeWithUndo('quotes', [quote.id], t('quotes.deleted')).then(goBack),
    async duplicate(quote: Quote) {
      const copy = await readQuote(await save('quotes', { copyOfId: quote.id }));
      const count = quote.lines.length - copy.lines.length;
      showDone(count > 0 ? t('quotes.leftOut', { count }) : t('quotes.duplicated'));
      navigation.navigate('Quote', { id: copy.id });
    },
  };
}
