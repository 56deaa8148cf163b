import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { useUnread } from '../../store/inbox';
import { FIXED_TEXT_SCALE, isTextLarge } from '../../theme/textSize';
import { Avatar } from './Avatar';
import { IconButton } from './Button';
import { Gradient } from './Gradient';
import { SyncBadge } from './SyncMarks';
import { Tap } from './Tap';
import { Text } from './Text';

/** Below this width the sync badge would squeeze the title, so it goes under it. */
const BADGE_BESIDE_WIDTH = 360;

/** The top row of every main screen: the menu, a title, the sync badge and the bell. */
export function TopRow({ onBand, children }: { onBand?: boolean; children: ReactNode }) {
  const navigation = useNavigation();
  const { user } = useViewer();
  const unread = useUnread().length;
  const stacks = useWindowDimensions().width < BADGE_BESIDE_WIDTH || isTextLarge();
  return (
    <View className="w-full max-w-content flex-row items-center gap-2 self-center">
      <Tap aria-label={t('common.menu')} onPress={() => navigation.navigate('Menu')}>
        <Avatar name={user.name} onBand={onBand} />
      </Tap>
      <View className={`flex-1 ${onBand ? 'items-center' : 'items-start'}`}>
        {children}
        {stacks && <SyncBadge />}
      </View>
      {!stacks && <SyncBadge />}
      <View>
        <IconButton
          label={t('common.notifications')}
          icon="bell"
          kind={onBand ? 'onBand' : 'tint'}
          onPress={() => navigation.navigate('Notifications')}
        />
        {unread > 0 && (
          <View
            role="img"
            aria-label={t('notifications.unread', { count: unread })}
            className="pointer-events-none absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-white bg-red"
          />
        )}
      </View>
    </View>
  );
}

// On its own, so that a change of tab does not draw each band again.
const LightStatusBar = () => useIsFocused() && <StatusBar style="light" />;

interface Props {
  title: string;
  subtitle?: string;
  /** Where a title that is a figure leads. */
  titleLink?: { label: string; onPress(): unknown };
  /** A search box or segments, which overlaps the band's edge. */
  control: ReactNode;
  /** Lets the content use a wide window's whole width. */
  wide?: boolean;
  children: ReactNode;
}

/** A main screen under the gradient band. */
export function TabPage({ title, subtitle, titleLink, control, wide, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-white">
      <LightStatusBar />
      <View className="bg-brand px-4 pb-9" style={{ paddingTop: top + 12 }}>
        <Gradient kind="band" />
        <TopRow onBand>
          <Text
            role="heading"
            aria-level={1}
            size="title"
            strong
            tone="white"
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            className="text-center"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text size="small" tone="white" maxFontSizeMultiplier={FIXED_TEXT_SCALE} className="text-center">
              {subtitle}
            </Text>
          ) : null}
          {titleLink && <Tap aria-label={titleLink.label} onPress={titleLink.onPress} className="absolute inset-0" />}
        </TopRow>
      </View>
      <View className="-mt-6 mb-1 w-full max-w-column self-center px-5">{control}</View>
      <View className={`w-full flex-1 self-center ${wide ? '' : 'max-w-column'}`}>{children}</View>
    </View>
  );
}
