import { View } from 'react-native';
import { FIXED_TEXT_SCALE } from '../../theme/textSize';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface TrayAction {
  label: string;
  icon: IconName;
  disabled?: boolean;
  onPress(): unknown;
  onLongPress?(): void;
}

/** The lavender tray of round actions, from edge to edge under the rounded foot of a record's header. */
export function ActionTray({ actions }: { actions: TrayAction[] }) {
  return (
    <View className="-mx-4 flex-row flex-wrap justify-evenly gap-x-1 gap-y-2 overflow-hidden rounded-b-3xl bg-tray px-1 pb-3 pt-7">
      <View className="absolute inset-x-0 -top-8 h-12 rounded-b-3xl bg-white shadow" />
      {actions.map(({ label, icon, ...handlers }) => (
        <Tap key={label} aria-label={label} className="min-w-11 items-center gap-1" {...handlers}>
          <View className="h-10 w-10 items-center justify-center rounded-full bg-brand">
            <Icon name={icon} color="white" />
          </View>
          <Text size="caption" tone="brand" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
