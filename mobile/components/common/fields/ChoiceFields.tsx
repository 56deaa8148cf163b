import { Picker } from '@react-native-picker/picker';
import { Checkbox } from 'expo-checkbox';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { colors } from '../../../theme/theme';
import { ChipRow, ChoiceChips, type Option } from '../Chips';
import { Inert } from '../Inert';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { FieldFrame, pillClass, type FieldProps } from './FieldFrame';

type ChoiceFieldProps<Value> = FieldProps & { options: readonly Option<Value>[] };

/** For a handful of options, all in view. */
export function ChipsField<Value>({ name, options, ...frame }: ChoiceFieldProps<Value>) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <ChipRow wrap>
        <ChoiceChips options={options} value={field.value as Value} onChange={field.onChange} />
      </ChipRow>
    </FieldFrame>
  );
}

const pickerStyle = {
  minHeight: 46,
  borderWidth: 0,
  backgroundColor: colors.transparent,
  color: colors.ink,
  fontFamily: 'Inter',
  fontSize: 16,
};
// On iOS the picker is a wheel, whose items set its height.
const wheelStyle = { height: 110, color: colors.ink, fontSize: 16 };

/** The platform's own picker, for longer lists. Values travel by position, since a browser would turn them into text. */
export function PickerField<Value>({ name, options, ...frame }: ChoiceFieldProps<Value>) {
  const { field, fieldState } = useController({ name });
  const position = options.findIndex(({ value }) => value === (field.value ?? null));
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <View className={`justify-center px-3 ${pillClass(fieldState.error?.message)}`}>
        <Picker
          accessibilityLabel={frame.label}
          selectedValue={String(position)}
          style={pickerStyle}
          itemStyle={wheelStyle}
          onValueChange={(chosen) => field.onChange(options[Number(chosen)]?.value ?? null)}
        >
          {position < 0 && <Picker.Item value="-1" label="" />}
          {options.map(({ label }, index) => (
            <Picker.Item key={index} value={String(index)} label={label} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const boxStyle = { width: 24, height: 24, borderRadius: 4 };

/** A labelled tick box outside a form. */
export function CheckRow({
  label,
  hint,
  checked,
  onChange,
}: {
  label: string;
  hint?: string;
  checked: boolean;
  onChange(checked: boolean): unknown;
}) {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="min-h-11 flex-row items-center gap-3"
    >
      {/* The whole row is the control, since the box alone is too small for a thumb. */}
      <View aria-hidden className="pointer-events-none">
        <Inert>
          <Checkbox value={checked} color={checked ? colors.brand : colors.quiet} style={boxStyle} />
        </Inert>
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? (
          <Text size="small" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
    </Tap>
  );
}

export function CheckField({ name, label, hint }: FieldProps) {
  const { field } = useController({ name });
  return <CheckRow label={label} hint={hint} checked={Boolean(field.value)} onChange={field.onChange} />;
}
