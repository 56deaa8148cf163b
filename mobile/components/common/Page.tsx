import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/i18n';
import { FIXED_TEXT_SCALE } from '../../theme/textSize';
import { IconButton } from './Button';
import { FailedNotice } from './SyncMarks';
import { Text } from './Text';
import { useToastFloor } from './useToastFloor';

// A longer title is set smaller, so that a small phone shows all of it.
const LONG_TITLE = 32;

/** Goes back or, on a screen opened by a link, home. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
}

export interface PageProps {
  title: string;
  subtitle?: string;
  /** Makes this a record's page: its name is the title, and a refused edit of it is pointed out. */
  recordId?: string;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False where the content scrolls by itself, as a list does. It then sets its own padding. */
  scrolls?: boolean;
  children?: ReactNode;
}

function Footer({ children }: { children: ReactNode }) {
  return (
    <View
      onLayout={useToastFloor(useIsFocused())}
      className="gap-2 rounded-t-3xl border border-b-0 border-line bg-white px-4 py-3"
    >
      {children}
    </View>
  );
}

/** Any screen above the tabs: a round back button, a centred title, and a readable column. */
export function Page({ title, subtitle, recordId, actions, footer, scrolls = true, children }: PageProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View role="main" className="flex-1 bg-white" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="w-full max-w-column flex-1 self-center">
          <View className="flex-row items-center gap-2 px-4 py-3">
            <IconButton label={t('common.back')} icon="chevron-left" onPress={useGoBack()} />
            <View className="flex-1">
              <Text
                role="heading"
                aria-level={1}
                size={title.length > LONG_TITLE ? 'body' : 'title'}
                strong
                tone={recordId ? 'ink' : 'brand'}
                numberOfLines={4}
                maxFontSizeMultiplier={FIXED_TEXT_SCALE}
                className="text-center"
              >
                {title}
              </Text>
              {subtitle ? (
                <Text size="small" tone="quiet" maxFontSizeMultiplier={FIXED_TEXT_SCALE} className="text-center">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <View className="min-w-11 flex-row gap-2">{actions}</View>
          </View>
          {recordId && <FailedNotice recordId={recordId} />}
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-6 pt-1">
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <Footer>{footer}</Footer>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
