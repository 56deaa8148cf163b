import { View } from 'react-native';
import { Inert } from '../common/Inert';
import { ColumnPlot } from './ColumnPlot';

const THICKNESS = 14;
/** A value above zero is never drawn shorter than this. */
const SHORTEST = 6;

interface Props {
  share: number;
  /** The track's length, which every row shares and one of them measures. */
  length: number;
  onMeasure?(length: number): void;
}

/**
 * The drawing in a row of `Bars`: one column, laid on its side. The library's own horizontal mode shifts by fixed
 * offsets that fit only a chart with its axes.
 */
export function RowPlot({ share, length, onMeasure }: Props) {
  const offset = (length - THICKNESS) / 2;
  return (
    <View
      aria-hidden
      testID="row-plot"
      className="pointer-events-none flex-1 overflow-hidden rounded-full bg-tint"
      style={{ height: THICKNESS }}
      onLayout={onMeasure && (({ nativeEvent }) => onMeasure(nativeEvent.layout.width))}
    >
      {share > 0 && length > 0 && (
        <View
          className="absolute"
          style={{ left: offset, top: -offset, width: THICKNESS, height: length, transform: [{ rotate: '90deg' }] }}
        >
          <Inert>
            <ColumnPlot
              stacks={[[{ size: Math.max(share * length, SHORTEST), color: 'band-top' }]]}
              slotWidth={THICKNESS}
              barWidth={THICKNESS}
              height={length}
              radius={THICKNESS / 2}
            />
          </Inert>
        </View>
      )}
    </View>
  );
}
