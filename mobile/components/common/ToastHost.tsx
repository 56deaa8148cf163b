import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { t } from '../../i18n/i18n';
import { Tap } from './Tap';
import { Text } from './Text';

function message({ type, text1, isVisible, hide, props }: ToastConfigParams<{ undo?(): unknown; open?(): unknown }>) {
  const action = props.undo ?? props.open;
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className={`min-h-12 w-[68%] max-w-sm flex-row items-center rounded-2xl pl-4 pr-1 ${type === 'problem' ? 'bg-red' : 'bg-ink'}`}
    >
      <Text size="small" tone="white" className="flex-1 py-3 pr-3">
        {text1}
      </Text>
      {action && (
        <Tap onPress={() => (hide(), action())} className="min-h-11 justify-center px-3">
          <Text size="small" strong tone="white">
            {t(props.undo ? 'common.undo' : 'common.view')}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const config: ToastConfig = { done: message, problem: message };

/** Toasts sit between the corner buttons at the top, where they cover no control. */
export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 10} />;
}
