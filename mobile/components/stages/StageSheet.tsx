import { stageInput, stageKinds } from '@sales-crm/core/deals/schema';
import type { Stage } from '@sales-crm/core/deals/stageMoves';
import { FormProvider } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { Button } from '../common/Button';
import { ChipsField } from '../common/fields/ChoiceFields';
import { CountField, TextField } from '../common/fields/TextField';
import { FormError } from '../common/FormPage';
import { Sheet } from '../common/Sheet';
import { useRecordForm } from '../common/useForm';

const stageForm = stageInput.pick({ name: true, kind: true, probabilityPct: true, idleDays: true });
const kindOptions = stageKinds.map((value) => ({ value, label: t(`deals.kinds.${value}`) }));
const NEW_STAGE = { kind: 'open', probabilityPct: 50, idleDays: 14 } as const;

export function StageSheet({ stage, onRemove, onClose }: { stage?: Stage; onRemove?(): void; onClose(): void }) {
  const { form, saveThen } = useRecordForm('stages', stageForm, stage, NEW_STAGE);
  return (
    <Sheet title={t(stage ? 'deals.stages.editTitle' : 'deals.stages.newTitle')} onClose={onClose}>
      <FormProvider {...form}>
        <TextField name="name" label={t('deals.stages.name')} required autoFocus={!stage} />
        <ChipsField name="kind" label={t('deals.stages.kind')} options={kindOptions} />
        {form.watch('kind') === 'open' && (
          <>
            <CountField name="probabilityPct" label={t('deals.stages.probability')} required />
            <CountField name="idleDays" label={t('deals.stages.idleDays')} hint={t('deals.stages.idleHint')} />
          </>
        )}
        <FormError />
        <Button label={t('common.save')} onPress={saveThen(onClose)} />
        {onRemove && <Button kind="danger" label={t('deals.stages.remove')} onPress={onRemove} />}
      </FormProvider>
    </Sheet>
  );
}
