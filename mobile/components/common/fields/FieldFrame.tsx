import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

export interface FrameProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}

/** What a field inside a form is given; its value and error come from the form, by `name`. */
export type FieldProps = Omit<FrameProps, 'error'> & { name: string };

/** The grey pill that holds an input. */
export const pillClass = (error?: string) =>
  `min-h-12 rounded-3xl border bg-field ${error ? 'border-red' : 'border-field'}`;

/** A label above an input, and its error or hint below. */
export function FieldFrame({ label, required, hint, error, children }: FrameProps & { children: ReactNode }) {
  return (
    <View className="gap-1">
      <Text size="small">{required ? `${label} *` : label}</Text>
      {children}
      {error ? (
        <Text role="alert" size="small" tone="red" className="px-4">
          {error}
        </Text>
      ) : hint ? (
        <Text size="small" tone="quiet" className="px-4">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
