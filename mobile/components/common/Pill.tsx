import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const FILLS = {
  blue: 'bg-blue-fill',
  green: 'bg-green-fill',
  amber: 'bg-amber-fill',
  red: 'bg-red-fill',
  violet: 'bg-violet-fill',
  grey: 'bg-grey-fill',
};

export type PillTone = keyof typeof FILLS;

export function Pill({ label, tone, icon }: { label: string; tone: PillTone; icon?: IconName }) {
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${FILLS[tone]}`}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text size="caption" strong tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
