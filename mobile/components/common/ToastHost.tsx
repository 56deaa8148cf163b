import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { t } from '../../i18n/i18n';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { useHighestFloor } from './useToastFloor';

/** The tab bar and the "+" above it. */
const LOWEST_FLOOR = 146;
/** What a toast keeps for itself above the tallest sheet. */
const HEADROOM = 64;

function message({ type, text1, isVisible, hide, props }: ToastConfigParams<{ undo?(): unknown; open?(): unknown }>) {
  const action = props.undo ?? props.open;
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      pointerEvents="box-none"
      className={`min-h-12 w-[92%] max-w-md flex-row items-center rounded-2xl pl-4 pr-1 shadow-lg ${type === 'problem' ? 'bg-red' : 'bg-ink'}`}
    >
      <View pointerEvents="none" className="flex-1 py-3 pr-3">
        <Text size="small" tone="white">
          {text1}
        </Text>
      </View>
      {action && (
        <Tap onPress={() => (hide(), action())} className="min-h-11 justify-center px-3">
          <Text size="small" strong tone="white">
            {t(props.undo ? 'common.undo' : 'common.view')}
          </Text>
        </Tap>
      )}
      {props.open && (
        <Tap
          aria-label={t('common.hideNotice')}
          onPress={() => hide()}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="x" color="white" />
        </Tap>
      )}
    </View>
  );
}

// One of these is also the starting type, or the library would lay its own invisible toast over the tab bar.
const config: ToastConfig = { done: message, problem: message };

/** Toasts sit within a thumb's reach, above any footer, sheet or keyboard. Only their buttons take a tap. */
export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // The library avoids the keyboard on iOS only.
  const keyboard = (useIsKeyboardOpen() && Keyboard.metrics()?.height) || 0;
  const floor = Math.max(useHighestFloor(), keyboard ? 0 : LOWEST_FLOOR) + Math.max(keyboard, bottom);
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0"
      style={{ bottom: Math.min(floor, height - top - HEADROOM) }}
    >
      <Toast config={config} type="done" position="bottom" bottomOffset={8} avoidKeyboard={false} />
    </View>
  );
}
