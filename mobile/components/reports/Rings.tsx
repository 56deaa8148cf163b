import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { dotted } from '../../i18n/format';
import { FIXED_TEXT_SCALE } from '../../theme/textSize';
import { colors } from '../../theme/theme';
import { Inert } from '../common/Inert';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

const RADIUS = 52;
const THICKNESS = 14;

interface Ring {
  key: string;
  label: string;
  /** From 0 to 1. */
  share: number;
  text: string;
  detail: string;
  onPress(): unknown;
}

/** Shares of a whole, side by side. Each is one labelled button. */
export function Rings({ rings }: { rings: Ring[] }) {
  return (
    <View className="flex-row gap-4">
      {rings.map(({ key, label, share, text, detail, onPress }) => (
        <Tap
          key={key}
          aria-label={dotted(`${label}: ${text}`, detail)}
          onPress={onPress}
          className="flex-1 items-center"
        >
          <View className="mb-1.5 items-center justify-center" style={{ width: RADIUS * 2, height: RADIUS * 2 }}>
            <View aria-hidden className="pointer-events-none absolute left-0 top-0">
              <Inert>
                <PieChart
                  donut
                  radius={RADIUS}
                  innerRadius={RADIUS - THICKNESS}
                  data={[
                    { value: share, color: colors['band-top'] },
                    { value: 1 - share, color: colors.panel },
                  ].filter(({ value }) => value > 0)}
                />
              </Inert>
            </View>
            <Text strong maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
              {text}
            </Text>
          </View>
          <Text size="small" className="text-center">
            {label}
          </Text>
          <Text size="caption" tone="quiet" className="text-center">
            {detail}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
