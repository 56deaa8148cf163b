import { useEffect, useState } from 'react';
import { t } from '../../i18n/i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type OpenQuestion = Question & { answer(confirmed: boolean): void };

let show: (question: OpenQuestion) => void = ({ answer }) => answer(false);

/** Asks a yes-or-no question. Close any open sheet first: iOS shows one modal at a time. */
export const confirm = (question: Question) => new Promise<boolean>((answer) => show({ ...question, answer }));

export function DialogHost() {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  useEffect(() => {
    show = setQuestion;
  }, []);
  if (!question) return null;
  const reply = (confirmed: boolean) => () => {
    setQuestion(null);
    question.answer(confirmed);
  };
  return (
    <Sheet title={question.title} onClose={reply(false)}>
      {question.body ? <Text>{question.body}</Text> : null}
      <Button label={question.confirmLabel} kind={question.destructive ? 'danger' : 'main'} onPress={reply(true)} />
      <Button label={question.cancelLabel ?? t('common.cancel')} kind="link" onPress={reply(false)} />
    </Sheet>
  );
}
