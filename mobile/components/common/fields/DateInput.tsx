import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform, View } from 'react-native';
import { formatDate, formatDayAndTime } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { colors } from '../../../theme/theme';
import { Tap } from '../Tap';
import { Text } from '../Text';

export interface DateInputProps {
  label: string;
  value: string | null;
  withTime: boolean;
  onChange(value: string | null): void;
}

export function DateInput({ label, value, withTime, onChange }: DateInputProps) {
  const current = value ? parseISO(value) : new Date();
  const choose = (date: Date) => onChange(withTime ? date.toISOString() : lightFormat(date, 'yyyy-MM-dd'));

  if (Platform.OS === 'ios' && value) {
    return (
      <View className="flex-1 items-start">
        <DateTimePicker
          accessibilityLabel={label}
          value={current}
          mode={withTime ? 'datetime' : 'date'}
          display="compact"
          accentColor={colors.brand}
          onValueChange={(_, date) => choose(date)}
        />
      </View>
    );
  }

  // Android has no picker for both, so the time is asked after the date.
  const askTime = (day: Date) =>
    DateTimePickerAndroid.open({ value: day, mode: 'time', onValueChange: (_, date) => choose(date) });
  const askDate = () =>
    DateTimePickerAndroid.open({
      value: current,
      mode: 'date',
      onValueChange: (_, date) => (withTime ? askTime(date) : choose(date)),
    });
  const shown = value ? (withTime ? formatDayAndTime : formatDate)(value) : t('common.choose');
  return (
    <Tap
      aria-label={label}
      aria-valuetext={shown}
      onPress={Platform.OS === 'ios' ? () => choose(current) : askDate}
      className="min-h-11 flex-1 justify-center"
    >
      <Text tone={value ? 'ink' : 'quiet'}>{shown}</Text>
    </Tap>
  );
}
