import { useCallback, useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { importReport, type ImportReport } from '../../store/transfer';
import { Page } from '../common/Page';
import { ImportOutcome } from './ImportOutcome';
import { ImportSetup } from './ImportSetup';
import { Problem, Working } from './Notices';
import { useAnswer } from './useAnswer';

/** One import, from its columns to its outcome. */
export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { id } = route.params;
  const { answer, problem, retry } = useAnswer(useCallback(() => importReport(id), [id]));
  const [started, setStarted] = useState<ImportReport | null>(null);
  const report = started?.id === id ? started : answer;
  if (!report) {
    return (
      <Page title={t('transfer.import')}>
        {problem ? <Problem title={problem} onRetry={retry} /> : <Working label={t('common.loading')} />}
      </Page>
    );
  }
  if (report.status === 'uploaded') return <ImportSetup key={report.id} job={report} onStarted={setStarted} />;
  return <ImportOutcome key={report.id} opened={report} />;
}
