import { useEffect, useState } from 'react';
import { keptAttempt } from '../../store/contact';
import { ActionSheet } from '../common/Sheet';
import { attempt } from '../common/Tap';
import { showStepsWith, type ContactStep } from './contactFlow';
import { OutcomeSheet } from './OutcomeSheet';

/** Draws the sheets of every contact action, and asks about a call during which the app was closed. */
export function ContactSheets() {
  const [step, setStep] = useState<ContactStep | null>(null);
  useEffect(() => {
    showStepsWith(setStep);
    void attempt(async () => {
      const kept = await keptAttempt();
      if (kept) setStep({ attempt: kept });
    });
  }, []);
  const close = () => setStep(null);
  if (!step) return null;
  if ('attempt' in step) return <OutcomeSheet key={step.attempt.id} attempt={step.attempt} onClose={close} />;
  return <ActionSheet {...step} onClose={close} />;
}
