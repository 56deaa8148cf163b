import { rowsDone } from '@sales-crm/core/transfer/contract';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { advanceImport, exportRefusedRows, isUnderWay, type ImportReport } from '../../store/transfer';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { confirm } from '../common/Dialog';
import { EmptyState } from '../common/EmptyState';
import { Page, useGoBack } from '../common/Page';
import { ProgressBar } from '../common/ProgressBar';
import { Heading, Text } from '../common/Text';
import { Problem, RefusedRows } from './Notices';
import { useAnswer } from './useAnswer';

const ICONS = {
  uploaded: 'upload',
  running: 'upload',
  done: 'check',
  removing: 'trash-2',
  removed: 'trash-2',
} as const;

/** Drives an import that is under way, a step at a time, and then shows how it went. */
export function ImportOutcome({ opened }: { opened: ImportReport }) {
  const goBack = useGoBack();
  const [report, setReport] = useState(opened);
  const { problem, retry } = useAnswer(
    useCallback(async () => {
      if (isUnderWay(report))
        setReport(await advanceImport(report.id, report.status === 'running' ? 'continue' : 'remove'));
    }, [report]),
  );
  const { id, kind, status, total, tag, created, refused, problems } = report;
  const isRemoval = status === 'removing' || status === 'removed';
  const counts = isRemoval ? (['removed', 'kept'] as const) : (['created', 'updated', 'skipped', 'refused'] as const);
  const progress = t('transfer.progress', { done: rowsDone(report), total });

  async function remove() {
    const question = {
      title: t('transfer.removeTitle'),
      body: t('transfer.removeBody'),
      confirmLabel: t('common.delete'),
    };
    if (await confirm({ ...question, destructive: true })) setReport(await advanceImport(id, 'remove'));
  }

  const hint = isUnderWay(report)
    ? t('transfer.keepOpen')
    : status === 'done' && created > 0 && kind !== 'products'
      ? t('transfer.tagged', { tag })
      : undefined;
  return (
    <Page
      title={t(`transfer.importList.${kind}`)}
      footer={!isUnderWay(report) && <Button label={t('transfer.done')} onPress={goBack} />}
    >
      <EmptyState
        icon={ICONS[status]}
        title={problem ? t('transfer.paused') : t(`transfer.headings.${status}`)}
        hint={problem ? t('transfer.pausedHint') : hint}
      />
      {problem && <Problem title={problem} onRetry={retry} />}
      <Card>
        <Text strong>{report.fileName}</Text>
        {status === 'running' && (
          <>
            <ProgressBar label={progress} share={rowsDone(report) / total} />
            <Text size="small" tone="quiet">
              {progress}
            </Text>
          </>
        )}
        {counts.map((name) => (
          <View key={name} className="flex-row justify-between gap-3">
            <Text tone="quiet">{t(`transfer.counts.${name}`)}</Text>
            <Text strong testID={`import-${name}`}>
              {formatNumber(report[name])}
            </Text>
          </View>
        ))}
      </Card>
      {status === 'done' && refused > 0 && (
        <>
          <Heading>{t('transfer.refusedRows')}</Heading>
          <RefusedRows rows={problems ?? []} count={refused} />
          <Button
            label={t('transfer.getRefused')}
            kind="outline"
            icon="download"
            onPress={() => exportRefusedRows(report)}
          />
        </>
      )}
      {!isRemoval && created > 0 && (status === 'done' || problem) && (
        <Button label={t('transfer.remove')} kind="danger" onPress={remove} />
      )}
    </Page>
  );
}
