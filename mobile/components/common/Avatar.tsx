import { View } from 'react-native';
import { Text } from './Text';

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

export function Avatar({ name, onBand }: { name: string; onBand?: boolean }) {
  return (
    <View
      aria-hidden
      className={`h-11 w-11 items-center justify-center rounded-full ${onBand ? 'bg-brand-deep' : 'bg-tray'}`}
    >
      <Text strong size="small" tone={onBand ? 'white' : 'brand'} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
