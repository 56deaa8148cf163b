import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePresenting } from '../../device/presenting';
import { t } from '../../i18n/i18n';
import { FIXED_TEXT_SCALE } from '../../theme/textSize';
import { IconButton } from './Button';
import { Icon, IconDisc, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { useToastFloor } from './useToastFloor';

interface SheetProps {
  title: string;
  footer?: ReactNode;
  /** False where the content is a list, which scrolls by itself; the sheet is then tall. */
  scrolls?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Rises from the bottom for as long as it is rendered. */
export function Sheet({ title, footer, scrolls = true, onClose, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const { attempt, onShow } = usePresenting();
  const keepToastsAbove = useToastFloor();
  if (attempt === 0) return null;
  return (
    <Modal
      key={attempt}
      onShow={onShow}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top }}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-ink/40" />
        <View
          className={`w-full max-w-column self-center rounded-t-3xl bg-white ${scrolls ? 'max-h-[90%]' : 'h-[90%]'}`}
          style={{ paddingBottom: bottom }}
          onLayout={keepToastsAbove}
        >
          <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-2">
            <Text
              role="heading"
              aria-level={2}
              size="title"
              strong
              tone="brand"
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
              className="min-w-0 flex-1"
            >
              {title}
            </Text>
            <IconButton label={t('common.close')} icon="x" kind="bare" onPress={onClose} />
          </View>
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="gap-2 px-4 pb-4">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export interface SheetAction {
  label: string;
  detail?: string;
  icon?: IconName;
  checked?: boolean;
  destructive?: boolean;
  onPress(): unknown;
}

/** Falsy entries are left out, so that an action can be offered on a condition. */
type Actions = (SheetAction | false | null | undefined)[];

/** A choice of actions. It closes as one is chosen. */
export function ActionSheet({ title, actions, onClose }: { title: string; actions: Actions; onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(
          (action, index) =>
            action && (
              <Tap
                key={index}
                onPress={() => (onClose(), action.onPress())}
                className="min-h-12 flex-row items-center gap-3 py-1"
              >
                {action.icon && <IconDisc name={action.icon} />}
                <View className="flex-1">
                  <Text tone={action.destructive ? 'red' : 'ink'} strong={action.checked}>
                    {action.label}
                  </Text>
                  {action.detail ? (
                    <Text size="small" tone="quiet">
                      {action.detail}
                    </Text>
                  ) : null}
                </View>
                {action.checked && <Icon name="check" />}
              </Tap>
            ),
        )}
      </View>
    </Sheet>
  );
}

/** The "…" button of a record, with its sheet. */
export function MoreButton({ title, actions }: { title: string; actions: Actions }) {
  const [isOpen, setOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton label={t('common.more')} icon="more-horizontal" onPress={() => setOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}
