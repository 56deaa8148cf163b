import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { colors, type ColorName } from '../../theme/theme';

export type IconName = keyof typeof Feather.glyphMap;

export const iconFont = Feather.font;

export function Icon({ name, size = 20, color = 'brand' }: { name: IconName; size?: number; color?: ColorName }) {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon in a lavender disc, to lead a row. */
export function IconDisc({ name }: { name: IconName }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-tray">
      <Icon name={name} size={18} />
    </View>
  );
}

export const ChoiceTick = ({ isChosen, size = 22 }: { isChosen: boolean; size?: number }) => (
  <Icon name={isChosen ? 'check-circle' : 'circle'} size={size} color={isChosen ? 'brand' : 'quiet'} />
);
