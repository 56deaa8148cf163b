import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { reasonOf } from '../../store/toasts';

interface Outcome<Answer> {
  /** The call that it belongs to. */
  of?: unknown;
  answer?: Answer;
  problem?: string;
}

/** The server's answer to `ask`, asked again when that changes or the screen returns. The last one stays meanwhile. */
export function useAnswer<Answer>(ask: () => Promise<Answer>) {
  const [outcome, setOutcome] = useState<Outcome<Answer>>({});
  const [attempt, setAttempt] = useState(() => ({}));
  const call = useCallback(() => {
    let wanted: object | null = attempt;
    ask().then(
      (answer) => wanted && setOutcome({ of: ask, answer }),
      (error) => wanted && setOutcome(({ answer }) => ({ of: ask, answer, problem: reasonOf(error) })),
    );
    return () => void (wanted = null);
  }, [ask, attempt]);
  useFocusEffect(call);
  const isCurrent = outcome.of === ask;
  return {
    answer: outcome.answer,
    problem: isCurrent ? outcome.problem : undefined,
    isFresh: isCurrent && !outcome.problem,
    retry() {
      setOutcome(({ answer }) => ({ answer }));
      setAttempt({});
    },
  };
}
