import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { colors, type ColorName } from '../../theme/theme';

export interface Segment {
  size: number;
  color: ColorName;
}

interface Props {
  /** Each column's segments from the bottom up, in points. */
  stacks: Segment[][];
  slotWidth: number;
  barWidth: number;
  height: number;
  radius?: number;
}

/** The drawing under `Columns` and `Bars`. */
export function ColumnPlot({ stacks, slotWidth, barWidth, height, radius }: Props) {
  const spacing = slotWidth - barWidth;
  return (
    // The library applies its own initial spacing twice to stacks.
    <View testID="column-plot" style={{ paddingLeft: spacing / 2 }}>
      <BarChart
        stackData={stacks.map((segments) => ({
          stacks: segments.map(({ size, color }) => ({ value: size, color: colors[color], borderRadius: radius })),
        }))}
        maxValue={height}
        height={height}
        width={slotWidth * stacks.length}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        xAxisLabelsHeight={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
}
