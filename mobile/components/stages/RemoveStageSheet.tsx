import { countDeals } from '@sales-crm/core/deals/queries';
import { stageInput } from '@sales-crm/core/deals/schema';
import { stagesOfKind, type Stage } from '@sales-crm/core/deals/stageMoves';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useQuery, useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { Button } from '../common/Button';
import { ChipsField } from '../common/fields/ChoiceFields';
import { FormError } from '../common/FormPage';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';

const removalForm = z.object({ replacedById: stageInput.shape.replacedById.unwrap() });

export function RemoveStageSheet({ stage, onClose }: { stage: Stage; onClose(): void }) {
  const options = stagesOfKind(useViewer(), stage.kind)
    .filter(({ id }) => id !== stage.id)
    .map(({ id, name }) => ({ value: id, label: name }));
  const count = useQuery(countDeals, { stageId: stage.id });
  const { form, submit } = useForm(removalForm, {});
  const remove = submit(async (removal) => {
    await save('stages', removal, stage.id);
    onClose();
    showDone(t('deals.stages.removed', { name: stage.name }));
  });
  return (
    <Sheet title={t('deals.stages.removeTitle', { name: stage.name })} onClose={onClose}>
      <FormProvider {...form}>
        {count !== undefined && (
          <Text>
            {count > 0 ? t('deals.stages.holds', { deals: t('deals.count', { count }) }) : t('deals.stages.holdsNone')}
          </Text>
        )}
        <ChipsField name="replacedById" label={t('deals.stages.destination')} options={options} required />
        <FormError />
        <Button kind="danger" label={t('deals.stages.remove')} onPress={remove} />
      </FormProvider>
    </Sheet>
  );
}
