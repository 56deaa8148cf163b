import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../../i18n/i18n';
import { IconButton } from '../Button';
import { DateInput } from './DateInput';
import { FieldFrame, pillClass, type FieldProps } from './FieldFrame';

interface Props extends FieldProps {
  /** Holds an instant instead of a `YYYY-MM-DD` date. */
  withTime?: boolean;
  clearable?: boolean;
}

export function DateField({ name, withTime = false, clearable, ...frame }: Props) {
  const { field, fieldState } = useController({ name });
  const value = (field.value as string | null | undefined) ?? null;
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <View className={`flex-row items-center px-4 ${pillClass(fieldState.error?.message)}`}>
        <DateInput label={frame.label} value={value} withTime={withTime} onChange={field.onChange} />
        {clearable && value && (
          <IconButton
            label={t('common.clear', { label: frame.label })}
            icon="x"
            kind="bare"
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
