import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { colors } from '../../theme/theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share, onPanel }: { label: string; share: number; onPanel?: boolean }) {
  const progress = Math.min(Math.max(share || 0, 0), 1);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(progress * 100)}
      aria-valuemin={0}
      aria-valuemax={100}
    >
      <Bar
        progress={progress}
        width={null}
        height={10}
        borderRadius={5}
        borderWidth={0}
        animated={false}
        color={colors['band-top']}
        unfilledColor={onPanel ? colors.white : colors.tray}
      />
    </View>
  );
}
