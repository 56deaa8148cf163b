import * as inputs from '@sales-crm/core/changes/inputs';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useViewer } from '../../store/hooks';
import { Button, IconButton } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { FormError } from '../common/FormPage';
import { Heading, Text } from '../common/Text';
import { useForm } from '../common/useForm';

const reasonForm = z.object({ reason: inputs.requiredText('Reason') });

export function LostReasons() {
  const { id, lostReasons } = useViewer().org;
  const keep = (reasons: string[]) => save('organisations', { lostReasons: reasons }, id);
  const { form, submit } = useForm(reasonForm, { reason: '' });
  const add = submit(({ reason }) => keep([...lostReasons, reason]).then(() => form.reset()));
  return (
    <FormProvider {...form}>
      <Heading>{t('deals.stages.lostReasons')}</Heading>
      <Text size="small" tone="quiet">
        {t('deals.stages.lostReasonsHint')}
      </Text>
      <View>
        {lostReasons.map((reason) => (
          <View key={reason} className="flex-row items-center border-b border-line">
            <Text className="flex-1">{reason}</Text>
            <IconButton
              label={t('deals.stages.removeReason', { reason })}
              icon="x"
              kind="bare"
              onPress={() => keep(lostReasons.filter((other) => other !== reason))}
            />
          </View>
        ))}
      </View>
      <TextField name="reason" label={t('deals.stages.newReason')} onSubmitEditing={add} />
      <FormError />
      <Button kind="outline" icon="plus" label={t('deals.stages.addReason')} onPress={add} />
    </FormProvider>
  );
}
