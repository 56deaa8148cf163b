import { useEffect, useState, type Ref } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { decimalToTyped, typedToDecimal } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { colors } from '../../../theme/theme';
import { IconButton } from '../Button';
import { FieldFrame, pillClass, type FieldProps, type FrameProps } from './FieldFrame';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true, textAlignVertical: 'top' },
  email: { ...verbatim, inputMode: 'email' },
  phone: { ...verbatim, inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  decimal: { ...verbatim, inputMode: 'decimal', selectTextOnFocus: true },
  password: verbatim,
} satisfies Record<string, TextInputProps>;

type InputProps = TextInputProps & { kind?: keyof typeof KINDS; ref?: Ref<TextInput> };

/** A labelled text input outside a form. */
export function TextBox({ label, required, hint, error, kind = 'text', ...props }: FrameProps & InputProps) {
  const [isRevealed, setRevealed] = useState(false);
  return (
    <FieldFrame {...{ label, required, hint, error }}>
      <View className={`flex-row items-center ${pillClass(error)}`}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.quiet}
          secureTextEntry={kind === 'password' && !isRevealed}
          // With a line height, iOS sets the text of a one-line input low and clips it.
          className={`min-w-0 flex-1 rounded-3xl px-4 py-3 font-regular text-[16px] text-ink web:leading-6 web:outline-brand ${kind === 'notes' ? 'min-h-24' : ''}`}
          {...KINDS[kind]}
          {...props}
        />
        {kind === 'password' && (
          <IconButton
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            icon={isRevealed ? 'eye-off' : 'eye'}
            kind="bare"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

export function TextField({ name, ...props }: FieldProps & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const { setFocus } = useFormContext();
  // A sheet that opened this form takes the focus back as it closes, which is after `autoFocus` has acted.
  useEffect(() => void (props.autoFocus && setFocus(name)), [props.autoFocus, name, setFocus]);
  return (
    <TextBox
      ref={ref}
      value={(value as string | null) ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Text for a value that is not text. What was typed stays as typed for as long as it still means the value. */
export function useTypedText<Value>(
  value: Value,
  toText: (value: Value) => string,
  fromText: (text: string) => Value,
  onChange: (value: Value) => void,
) {
  const [typed, setTyped] = useState<string | null>(null);
  return {
    value: typed !== null && toText(fromText(typed)) === toText(value) ? typed : toText(value),
    onChangeText(text: string) {
      setTyped(text);
      onChange(fromText(text));
    },
  };
}

function ParsedField<Value>({
  name,
  toText,
  fromText,
  ...props
}: FieldProps & InputProps & { toText(value: Value): string; fromText(text: string): Value }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextBox
      ref={ref}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...useTypedText(value as Value, toText, fromText, onChange)}
      {...props}
    />
  );
}

/** Holds a decimal string, typed in the user's locale. */
export const DecimalField = (props: FieldProps & InputProps) => (
  <ParsedField<string | null | undefined>
    kind="decimal"
    toText={(value) => decimalToTyped(value ?? '')}
    fromText={typedToDecimal}
    {...props}
  />
);

/** Holds a whole number, or null when empty. */
export const CountField = (props: FieldProps & InputProps) => (
  <ParsedField<number | null>
    inputMode="numeric"
    toText={(value) => String(value ?? '')}
    fromText={(text) => (text.trim() ? Number(text) : null)}
    {...props}
  />
);

const splitTags = (text: string) =>
  text
    .split(',')
    .map((tag) => tag.trim())
    .filter(Boolean);

export const TagsField = (props: Partial<FieldProps>) => (
  <ParsedField<string[] | undefined>
    name="tags"
    label={t('common.tags')}
    hint={t('common.tagsHint')}
    toText={(tags = []) => tags.join(', ')}
    fromText={splitTags}
    {...props}
  />
);
