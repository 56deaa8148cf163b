import { disqualificationInput, type LeadStatus } from '@sales-crm/core/leads/schema';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { saveAll } from '../../store/edits';
import { Button } from '../common/Button';
import { Chip, ChipRow } from '../common/Chips';
import { TextField } from '../common/fields/TextField';
import { FormError } from '../common/FormPage';
import { Sheet } from '../common/Sheet';
import { useForm } from '../common/useForm';

const usualReasons = Object.values(t('leads.reasons', { returnObjects: true }));

function ReasonSheet({ onGiven, onClose }: { onGiven(reason: string): Promise<void>; onClose(): void }) {
  const { form, submit } = useForm(disqualificationInput, { reason: '' });
  const give = submit(({ reason }) => onGiven(reason));
  return (
    <FormProvider {...form}>
      <Sheet title={t('leads.whyDisqualified')} onClose={onClose}>
        <ChipRow wrap>
          {usualReasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
        <TextField name="reason" label={t('leads.reason')} required />
        <FormError />
        <Button label={t('leads.disqualify')} onPress={give} />
      </Sheet>
    </FormProvider>
  );
}

/** Sets a status at once or, for disqualifying, after asking why. Render `reasonSheet`. */
export function useStatusChange(ids: string[], onChanged?: (status: LeadStatus) => void) {
  const [isAsking, setAsking] = useState(false);
  async function apply(payload: { status: LeadStatus; disqualifiedReason?: string }) {
    await saveAll(ids.map((id) => ({ table: 'leads', id, payload })));
    setAsking(false);
    onChanged?.(payload.status);
  }
  return {
    changeStatus: (status: LeadStatus) => (status === 'disqualified' ? setAsking(true) : apply({ status })),
    reasonSheet: isAsking && (
      <ReasonSheet
        onGiven={(disqualifiedReason) => apply({ status: 'disqualified', disqualifiedReason })}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
