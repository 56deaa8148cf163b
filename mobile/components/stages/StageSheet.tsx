import { stageInput, stageKinds } from '@sales-crm/core/deals/schema';
import type { Stage } from '@sales-crm/core/deals/stageMoves';
import { t } from '../../i18n/i18n';
import { Button } from '../common/Button';
import { ChipsField } from '../common/fields/ChoiceFields';
import { CountField, TextField } from '../common/fields/TextField';
import { FormSheet } from '../common/FormSheet';
import { useRecordForm } from '../common/useForm';

const stageForm = stageInput.pick({ name: true, kind: true, probabilityPct: true, idleDays: true });
const kindOptions = stageKinds.map((value) => ({ value, label: t(`deals.kinds.${value}`) }));
const NEW_STAGE = { kind: 'open', probabilityPct: 50, idleDays: 14 } as const;

export function StageSheet({ stage, onRemove, onClose }: { stage?: Stage; onRemove?(): void; onClose(): void }) {
  const { form, saveThen } = useRecordForm('stages', stageForm, stage, NEW_STAGE);
  return (
    <FormSheet
      title={t(stage ? 'deals.stages.editTitle' : 'deals.stages.newTitle')}
      form={form}
      onClose={onClose}
      onSubmit={saveThen(onClose)}
      footer={onRemove && <Button kind="danger" label={t('deals.stages.remove')} onPress={onRemove} />}
    >
      <TextField name="name" label={t('deals.stages.name')} required autoFocus={!stage} />
      <ChipsField name="kind" label={t('deals.stages.kind')} options={kindOptions} />
      {form.watch('kind') === 'open' && (
        <>
          <CountField name="probabilityPct" label={t('deals.stages.probability')} required />
          <CountField name="idleDays" label={t('deals.stages.idleDays')} hint={t('deals.stages.idleHint')} />
        </>
      )}
    </FormSheet>
  );
}
