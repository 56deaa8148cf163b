import { OTHER_VALUES, type ImportQuestion } from '@sales-crm/core/transfer/contract';
import { useState } from 'react';
import { formatDate, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Card, RowCard } from '../common/Card';
import { ChipRow, ChoiceChips } from '../common/Chips';
import { Pill } from '../common/Pill';
import { ActionSheet } from '../common/Sheet';
import { Heading, Text } from '../common/Text';

interface Props {
  question: ImportQuestion;
  onAnswer(answer: string): void;
}

/** Each option shows the cell as it would then be read. */
function FormatQuestion({ question: { topic, row, column, value, options, answer }, onAnswer }: Props) {
  const readings = options.map((option) => ({
    value: option.value,
    label:
      topic === 'dates'
        ? formatDate(option.label)
        : t(Number(option.label) < 1000 ? 'transfer.asFraction' : 'transfer.asThousands', {
            number: formatNumber(option.label),
          }),
  }));
  return (
    <Card>
      <Text>{t('transfer.ambiguous', { row, column, value })}</Text>
      <ChipRow wrap>
        <ChoiceChips options={readings} value={answer ?? ''} onChange={onAnswer} />
      </ChipRow>
    </Card>
  );
}

function ValueQuestion({ question: { column, value, options, answer }, onAnswer }: Props) {
  const [isOpen, setOpen] = useState(false);
  const title = value === OTHER_VALUES ? t('transfer.otherValues') : value;
  const chosen = options.find((option) => option.value === answer);
  return (
    <>
      <RowCard
        title={title}
        subtitle={column}
        badge={<Pill label={chosen?.label ?? t('common.choose')} tone={chosen ? 'green' : 'amber'} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={options.map((each) => ({
            label: each.label,
            checked: each === chosen,
            onPress: () => onAnswer(each.value),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function QuestionList({
  questions,
  onAnswer,
}: {
  questions: ImportQuestion[];
  onAnswer(key: string, answer: string): void;
}) {
  if (questions.length === 0) return null;
  return (
    <>
      <Heading>{t('transfer.questions')}</Heading>
      {questions.map((question) => {
        const Question = question.topic === 'decimal' || question.topic === 'dates' ? FormatQuestion : ValueQuestion;
        return (
          <Question key={question.key} question={question} onAnswer={(answer) => onAnswer(question.key, answer)} />
        );
      })}
    </>
  );
}
