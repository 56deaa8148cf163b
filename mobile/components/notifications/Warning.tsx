import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../common/Text';

/** An amber panel: what stands in the way, and the buttons that mend it. */
export function Warning({ title, hint, children }: { title: string; hint?: string; children?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-2xl bg-amber-fill py-1 pl-4 pr-2">
      <View className="min-w-36 flex-1 py-2 pr-1">
        <Text size="small" strong tone="amber">
          {title}
        </Text>
        {hint ? (
          <Text size="small" tone="amber">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
