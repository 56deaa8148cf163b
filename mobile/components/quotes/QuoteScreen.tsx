import type { Row } from '@sales-crm/core/database/tables';
import { stepsOpenTo } from '@sales-crm/core/quotes/lifeCycle';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { useViewer } from '../../store/hooks';
import { quoteDate } from '../../store/quoteSteps';
import { WithRecord } from '../common/WithRecord';
import { QuoteEditor } from './editor/QuoteEditor';
import { QuoteSummary } from './QuoteSummary';

const DOUBLE_TAP_MS = 500;

/** False for a moment after a change of status, when the next step's button lies under the finger that took the last. */
function useIsSettled(status: string) {
  const [settled, setSettled] = useState(status);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(status), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [status]);
  return settled === status;
}

/** A draft that the user may send opens in the editor, and any other quote as its summary. */
function Quote({ quote }: { quote: Row<'quotes'> }) {
  const viewer = useViewer();
  const steps = stepsOpenTo(viewer, quote, quoteDate(viewer.org));
  return (
    <View testID="quote" className="flex-1" pointerEvents={useIsSettled(quote.status) ? 'auto' : 'none'}>
      {steps.includes('send') ? <QuoteEditor stored={quote} /> : <QuoteSummary quote={quote} steps={steps} />}
    </View>
  );
}

export const QuoteScreen = ({ route }: ScreenProps<'Quote'>) => (
  <WithRecord table="quotes" id={route.params.id}>
    {(quote) => <Quote quote={quote} />}
  </WithRecord>
);
