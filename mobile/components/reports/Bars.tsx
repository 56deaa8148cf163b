import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { isTextLarge } from '../../theme/textSize';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { RowPlot } from './RowPlot';

const FIRST_ROWS = 12;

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
  const [length, setLength] = useState(0);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? bars : bars.slice(0, FIRST_ROWS);
  return (
    <View>
      {shown.map(({ key, label, size, text, spoken = text, detail, onPress }, index) => (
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
            {/* A browser measures only a view that asked for it on mounting. */}
            <RowPlot
              key={String(index === 0)}
              share={size > 0 ? size / full : 0}
              length={length}
              onMeasure={index === 0 ? setLength : undefined}
            />
            <Text size="small" strong className={`text-right ${stacks ? 'w-[45%]' : 'w-[23%]'}`}>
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
      {shown.length < bars.length && (
        <Button label={t('reports.showAll', { count: bars.length })} kind="link" onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}
