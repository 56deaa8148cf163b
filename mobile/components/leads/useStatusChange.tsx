import { disqualificationInput, type LeadStatus } from '@sales-crm/core/leads/schema';
import { useState } from 'react';
import { t } from '../../i18n/i18n';
import { saveAll } from '../../store/edits';
import { ReasonField } from '../common/fields/ReasonField';
import { FormSheet } from '../common/FormSheet';
import { useForm } from '../common/useForm';

const usualReasons = Object.values(t('leads.reasons', { returnObjects: true }));

function ReasonSheet({ onGiven, onClose }: { onGiven(reason: string): Promise<void>; onClose(): void }) {
  const { form, submit } = useForm(disqualificationInput, { reason: '' });
  const give = submit(({ reason }) => onGiven(reason));
  return (
    <FormSheet
      title={t('leads.whyDisqualified')}
      form={form}
      submitLabel={t('leads.disqualify')}
      onSubmit={give}
      onClose={onClose}
    >
      <ReasonField name="reason" label={t('leads.reason')} usual={usualReasons} />
    </FormSheet>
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
