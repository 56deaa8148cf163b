import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted } from '../../i18n/format';
import { isTextLarge } from '../../theme/textSize';
import { Card } from '../common/Card';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

export function ChartCard({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} strong>
          {title}
        </Text>
        {hint ? (
          <Text size="small" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

interface Bar {
  key: string;
  label: string;
  size: number;
  /** The value as it is drawn, and in full where that is shortened. */
  text: string;
  spoken?: string;
  detail?: string;
  onPress(): unknown;
}

/** A chart of one bar to a row, which stays readable with any number of rows. Bars are scaled to `full`, else to the longest. */
export function Bars({ bars, full = Math.max(...bars.map(({ size }) => size)) }: { bars: Bar[]; full?: number }) {
  const stacks = isTextLarge();
  return (
    <View>
      {bars.map(({ key, label, size, text, spoken = text, detail, onPress }) => (
        <Tap
          key={key}
          aria-label={dotted(`${label}: ${spoken}`, detail)}
          onPress={onPress}
          className="min-h-11 justify-center py-1"
        >
          <View className={`flex-row items-center gap-x-2 ${stacks ? 'flex-wrap' : ''}`}>
            <Text size="small" numberOfLines={3} className={stacks ? 'w-full' : 'w-[32%]'}>
              {label}
            </Text>
            <View className="h-3.5 flex-1 rounded-full bg-tint">
              {size > 0 && (
                <View
                  className="h-full min-w-1.5 rounded-full bg-band-top"
                  style={{ width: `${(size / full) * 100}%` }}
                />
              )}
            </View>
            <Text size="small" strong className="min-w-14 text-right">
              {text}
            </Text>
          </View>
          {detail ? (
            <Text size="caption" tone="quiet">
              {detail}
            </Text>
          ) : null}
        </Tap>
      ))}
    </View>
  );
}
