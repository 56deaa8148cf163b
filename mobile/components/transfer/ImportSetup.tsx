import type { ImportChoices, ImportProgress } from '@sales-crm/core/transfer/contract';
import { useCallback, useState } from 'react';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { previewImport, startImport } from '../../store/transfer';
import { Button } from '../common/Button';
import { ChipRow, ChoiceChips } from '../common/Chips';
import { FieldFrame } from '../common/fields/FieldFrame';
import { Page } from '../common/Page';
import { Text } from '../common/Text';
import { ColumnList } from './ColumnList';
import { Problem, Working } from './Notices';
import { Outlook } from './Outlook';
import { QuestionList } from './QuestionList';
import { useAnswer } from './useAnswer';

const duplicateOptions = (['skip', 'update'] as const).map((value) => ({ value, label: t(`transfer.${value}`) }));

export function ImportSetup({ job, onStarted }: { job: ImportProgress; onStarted(job: ImportProgress): void }) {
  const [step, setStep] = useState<'columnsStep' | 'previewStep'>('columnsStep');
  const [columns, setColumns] = useState<ImportChoices['columns']>({});
  const [answers, setAnswers] = useState<ImportChoices['answers']>({});
  const [duplicates, setDuplicates] = useState<ImportChoices['duplicates']>('skip');
  const ask = useCallback(() => previewImport(job.id, { columns, answers }), [job.id, columns, answers]);
  const { answer: preview, problem, isFresh, retry } = useAnswer(ask);

  /** The latest choice of a field wins, so an earlier one for a field of one column is withdrawn. */
  function chooseField(position: number, field: string | null) {
    const takesSeveral = preview?.fields.find(({ value }) => value === field)?.several;
    const others = Object.entries(columns).map(([at, chosen]) => [
      at,
      chosen === field && !takesSeveral ? null : chosen,
    ]);
    setColumns({ ...Object.fromEntries(others), [position]: field });
  }

  const unanswered = preview?.questions.filter(({ answer }) => !answer).length ?? 0;
  const obstacle = preview?.missing.length
    ? t('transfer.missing', { fields: preview.missing.join(', ') })
    : step === 'previewStep' && unanswered > 0 && t('transfer.unanswered', { count: unanswered });
  const readable = job.total - (preview?.outlook?.unreadable ?? 0);
  const footer = preview && (
    <>
      {problem && <Problem title={problem} onRetry={retry} />}
      {obstacle && (
        <Text role="alert" size="small" tone="red" className="text-center">
          {obstacle}
        </Text>
      )}
      {step === 'columnsStep' ? (
        <Button label={t('transfer.next')} disabled={!isFresh || !!obstacle} onPress={() => setStep('previewStep')} />
      ) : (
        <>
          <Button
            label={t('transfer.start', { count: readable })}
            disabled={!isFresh || !!obstacle || readable === 0}
            onPress={async () => onStarted(await startImport(job.id, { columns, answers, duplicates }))}
          />
          <Button label={t('transfer.backToColumns')} kind="link" onPress={() => setStep('columnsStep')} />
        </>
      )}
    </>
  );

  return (
    <Page
      key={step}
      title={t(`transfer.${step}`)}
      subtitle={dotted(t(`transfer.lists.${job.kind}`), t('transfer.rows', { count: job.total }))}
      footer={footer}
    >
      {!preview && problem && <Problem title={problem} onRetry={retry} />}
      {!preview && !problem && <Working label={t('transfer.reading', { name: job.fileName })} />}
      {preview && step === 'columnsStep' && (
        <ColumnList fileName={job.fileName} preview={preview} onChoose={chooseField} />
      )}
      {preview && step === 'previewStep' && (
        <>
          <FieldFrame label={t('transfer.duplicates')} hint={t(`transfer.duplicatesHint.${duplicates}`)}>
            <ChipRow wrap>
              <ChoiceChips options={duplicateOptions} value={duplicates} onChange={setDuplicates} />
            </ChipRow>
          </FieldFrame>
          <QuestionList
            questions={preview.questions.map((each) => ({ ...each, answer: answers[each.key] ?? each.answer }))}
            onAnswer={(key, answer) => setAnswers({ ...answers, [key]: answer })}
          />
          {preview.outlook && <Outlook {...preview.outlook} />}
        </>
      )}
    </Page>
  );
}
