import { countDeals } from '@sales-crm/core/deals/queries';
import { stageInput } from '@sales-crm/core/deals/schema';
import { stagesOfKind, type Stage } from '@sales-crm/core/deals/stageMoves';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useQuery, useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { ChipsField } from '../common/fields/ChoiceFields';
import { FormSheet } from '../common/FormSheet';
import { named } from '../common/options';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';

const removalForm = z.object({ replacedById: stageInput.shape.replacedById.unwrap() });

export function RemoveStageSheet({ stage, onClose }: { stage: Stage; onClose(): void }) {
  const options = stagesOfKind(useViewer(), stage.kind)
    .filter(({ id }) => id !== stage.id)
    .map(named);
  const count = useQuery(countDeals, { stageId: stage.id });
  const { form, submit } = useForm(removalForm, {});
  const remove = submit(async (removal) => {
    await save('stages', removal, stage.id);
    onClose();
    showDone(t('deals.stages.removed', { name: stage.name }));
  });
  return (
    <FormSheet
      title={t('deals.stages.removeTitle', { name: stage.name })}
      form={form}
      submitLabel={t('deals.stages.remove')}
      destructive
      onSubmit={remove}
      onClose={onClose}
    >
      {count !== undefined && (
        <Text>
          {count > 0 ? t('deals.stages.holds', { deals: t('deals.count', { count }) }) : t('deals.stages.holdsNone')}
        </Text>
      )}
      <ChipsField name="replacedById" label={t('deals.stages.destination')} options={options} required />
    </FormSheet>
  );
}
