import { lightFormat } from 'date-fns/lightFormat';
import { colors } from '../../../theme/theme';
import type { DateInputProps } from './DateInput';

const style = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  border: 0,
  background: 'none',
  color: colors.ink,
  font: '16px Inter',
  outlineColor: colors.brand,
};

export function DateInput({ label, value, withTime, onChange }: DateInputProps) {
  const shown = value && withTime ? lightFormat(new Date(value), "yyyy-MM-dd'T'HH:mm") : (value ?? '');
  return (
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      value={shown}
      max={withTime ? '2999-12-31T23:59' : '2999-12-31'}
      style={style}
      onChange={({ target }) =>
        onChange(target.value && withTime ? new Date(target.value).toISOString() : target.value || null)
      }
    />
  );
}
