import { useController } from 'react-hook-form';
import { ChipRow, ChoiceChips } from '../Chips';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

/** A reason that is typed, or picked from the usual ones. */
export function ReasonField({ usual, ...props }: FieldProps & { usual: readonly string[] }) {
  const { field } = useController({ name: props.name });
  return (
    <>
      <ChipRow wrap>
        <ChoiceChips
          options={usual.map((value) => ({ value, label: value }))}
          value={field.value as string}
          onChange={field.onChange}
        />
      </ChipRow>
      <TextField required {...props} />
    </>
  );
}
