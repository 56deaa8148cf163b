import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isTextLarge } from '../../theme/textSize';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text, type TextTone } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string | null;
  /** When, and by whom. */
  caption: string;
  captionTone?: TextTone;
  badge?: ReactNode;
  isLast?: boolean;
  onPress?(): unknown;
}

/** One dot on a vertical line of history. */
export function TimelineEntry({ icon, title, body, caption, captionTone = 'quiet', badge, isLast, onPress }: Props) {
  const stacks = isTextLarge();
  const content = (
    <>
      <View className="items-center">
        <View className="h-8 w-8 items-center justify-center rounded-full bg-tray">
          <Icon name={icon} size={14} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className="flex-1 pb-4 pt-1">
        <Text strong>{title}</Text>
        {body ? (
          <Text size="small" numberOfLines={onPress ? 4 : undefined}>
            {body}
          </Text>
        ) : null}
        <Text size="small" tone={captionTone}>
          {caption}
        </Text>
        {badge && stacks && <View className="items-start pt-1">{badge}</View>}
      </View>
      {badge && !stacks && <View className="pt-1">{badge}</View>}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} className="flex-row gap-3">
      {content}
    </Tap>
  ) : (
    <View className="flex-row gap-3">{content}</View>
  );
}
