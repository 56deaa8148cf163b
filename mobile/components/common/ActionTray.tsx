import { View } from 'react-native';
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

/** The lavender tray of round actions under a record's name. */
export function ActionTray({ actions }: { actions: TrayAction[] }) {
  return (
    <View className="flex-row flex-wrap justify-evenly gap-y-2 rounded-3xl bg-tray py-3">
      {actions.map(({ label, icon, ...handlers }) => (
        <Tap key={label} aria-label={label} className="min-w-11 items-center gap-1" {...handlers}>
          <View className="h-10 w-10 items-center justify-center rounded-full bg-brand">
            <Icon name={icon} color="white" />
          </View>
          <Text size="caption" tone="brand">
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
