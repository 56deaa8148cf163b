import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/i18n';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** The gradient top with the mark, and a white sheet rising over it. */
export function EntranceFrame({ title, children }: { title: string; children?: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1 }}>
      <StatusBar style="light" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="bg-white"
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
      >
        <View
          className="items-center justify-center gap-2 bg-brand pb-8"
          style={{ paddingTop: top, minHeight: heightPercentageToDP(33) }}
        >
          <Gradient kind="band" />
          <Icon name="trending-up" size={64} color="white" />
          <Text size="display" strong tone="white">
            {t('common.appName')}
          </Text>
        </View>
        <View className="-mt-8 rounded-t-3xl bg-white px-8 pt-8">
          <View className="w-full max-w-sm gap-3 self-center">
            <Text role="heading" aria-level={1} size="title" strong tone="brand" className="text-center">
              {title}
            </Text>
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
