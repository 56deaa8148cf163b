import { useState } from 'react';
import { View } from 'react-native';
import { FIXED_TEXT_SCALE } from '../../theme/textSize';
import { Icon, type IconName } from '../common/Icon';
import { Inert } from '../common/Inert';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { ColumnPlot, type Segment } from './ColumnPlot';

const HEIGHT = 128;
const EMPTY_HEIGHT = 24;
const WIDEST_COLUMN = 44;
/** A value above zero is never drawn thinner than this, however small beside the others. */
const THINNEST = 2;

interface Column {
  key: string;
  /** The column's whole meaning in words. */
  spoken: string;
  segments: Segment[];
  /** A level to reach, drawn as a line across the column. */
  mark?: number;
  label?: string;
  text?: string;
  /** Stands in for the label where columns are narrow. */
  icon?: IconName;
  onPress(): unknown;
}

const sizeOf = ({ segments, mark = 0 }: Column) =>
  Math.max(
    mark,
    segments.reduce((sum, { size }) => sum + size, 0),
  );

/** Stacked columns. Each is one labelled button laid over the drawing, so it can be read out and tapped however short it is. */
export function Columns({ columns }: { columns: Column[] }) {
  const [width, setWidth] = useState(0);
  const tallest = Math.max(...columns.map(sizeOf));
  const height = tallest > 0 ? HEIGHT : EMPTY_HEIGHT;
  const scale = (height - THINNEST * 2) / (tallest || 1);
  const stacks = columns.map(({ segments }) =>
    segments.map(({ size, color }) => ({ color, size: size > 0 ? Math.max(size * scale, THINNEST) : 0 })),
  );
  const slotWidth = width / columns.length;
  const barWidth = Math.min(slotWidth * 0.62, WIDEST_COLUMN);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View
        aria-hidden
        className="pointer-events-none absolute left-0 right-0 top-0 overflow-hidden border-b border-line"
        style={{ height: height + 1 }}
      >
        <Inert>
          {width > 0 && <ColumnPlot stacks={stacks} slotWidth={slotWidth} barWidth={barWidth} height={height} />}
        </Inert>
      </View>
      <View className="flex-row">
        {columns.map(({ key, spoken, mark, label, text, icon, onPress }) => (
          <Tap key={key} aria-label={spoken} onPress={onPress} className="flex-1 items-center">
            <View className="mb-1.5 w-full items-center" style={{ height }}>
              {mark ? (
                <View
                  className="absolute h-0.5 w-[84%] max-w-16 rounded-full bg-ink"
                  style={{ bottom: mark * scale }}
                />
              ) : null}
            </View>
            {icon && <Icon name={icon} size={14} color="quiet" />}
            {text ? (
              <Text size="small" strong maxFontSizeMultiplier={FIXED_TEXT_SCALE} className="text-center">
                {text}
              </Text>
            ) : null}
            {label ? (
              <Text size="caption" tone="quiet" maxFontSizeMultiplier={FIXED_TEXT_SCALE} className="text-center">
                {label}
              </Text>
            ) : null}
          </Tap>
        ))}
      </View>
    </View>
  );
}
