import { stepsOpenTo } from '@sales-crm/core/quotes/lifeCycle';
import type { ScreenProps } from '../../app/routes';
import { useViewer } from '../../store/hooks';
import { quoteDate } from '../../store/quoteSteps';
import { WithRecord } from '../common/WithRecord';
import { QuoteEditor } from './editor/QuoteEditor';
import { QuoteSummary } from './QuoteSummary';

/** A draft that the user may send opens in the editor, and any other quote as its summary. */
export function QuoteScreen({ route }: ScreenProps<'Quote'>) {
  const viewer = useViewer();
  return (
    <WithRecord table="quotes" id={route.params.id}>
      {(quote) => {
        const steps = stepsOpenTo(viewer, quote, quoteDate(viewer.org));
        return steps.includes('send') ? <QuoteEditor stored={quote} /> : <QuoteSummary quote={quote} steps={steps} />;
      }}
    </WithRecord>
  );
}
