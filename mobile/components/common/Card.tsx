import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isTextLarge } from '../../theme/textSize';
import { Icon, IconDisc, type IconName } from './Icon';
import { SyncMark } from './SyncMarks';
import { Tap } from './Tap';
import { Text, type TextTone } from './Text';

export function Card({ children, className = '' }: { children: ReactNode; className?: string }) {
  return <View className={`gap-2 rounded-2xl border border-line bg-white p-4 ${className}`}>{children}</View>;
}

interface RowCardProps {
  title: string;
  subtitle?: string | null;
  subtitleTone?: TextTone;
  icon?: IconName;
  /** Marks the row while an edit of this record waits or has failed. */
  recordId?: string;
  /** A pill or an amount, at the end of the row. */
  badge?: ReactNode;
  /** A control of its own, beside the part that opens the record. */
  action?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  selected?: boolean;
  onPress(): unknown;
  onPressIn?(): void;
  onLongPress?(): void;
}

/** One row of a list. */
export function RowCard({
  title,
  subtitle,
  subtitleTone = 'quiet',
  icon,
  recordId,
  badge,
  action,
  children,
  selected,
  ...presses
}: RowCardProps) {
  // With large text the badge goes on a line of its own.
  const stacks = Boolean(badge) && isTextLarge();
  return (
    <View
      className={`flex-row items-center rounded-2xl border ${selected ? 'border-brand bg-tint' : 'border-line bg-white'}`}
    >
      <Tap
        {...presses}
        className={`min-h-16 flex-1 flex-row items-center gap-3 py-3 pl-4 ${action ? 'pr-2' : 'pr-4'} ${stacks ? 'flex-wrap' : ''}`}
      >
        {icon && <IconDisc name={icon} />}
        <View className="flex-1">
          <Text strong numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text size="small" tone={subtitleTone} numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        <View className={stacks ? 'w-full flex-row flex-wrap items-center gap-2' : 'max-w-[50%] items-end gap-1'}>
          {badge}
          {recordId && <SyncMark recordId={recordId} />}
        </View>
      </Tap>
      {action && <View className="pr-3">{action}</View>}
    </View>
  );
}

/** A lavender panel that leads somewhere, such as a record's next step. */
export function Callout({ title, subtitle, onPress }: { title: string; subtitle?: string; onPress(): unknown }) {
  return (
    <Tap onPress={onPress} className="min-h-12 flex-row items-center gap-2 rounded-2xl bg-panel px-4 py-3">
      <View className="flex-1">
        <Text strong tone="brand-deep">
          {title}
        </Text>
        {subtitle ? (
          <Text size="small" tone="brand-deep">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="brand-deep" />
    </Tap>
  );
}

/** A few figures side by side. */
export function Figures({ figures }: { figures: { label: string; value: string; onPress?(): unknown }[] }) {
  return (
    <View className="flex-row flex-wrap rounded-2xl border border-line bg-white p-1">
      {figures.map(({ label, value, onPress }) => {
        const box = 'min-w-20 grow items-center px-1 py-2';
        const content = (
          <>
            <Text strong>{value}</Text>
            <Text size="small" tone="quiet">
              {label}
            </Text>
          </>
        );
        return onPress ? (
          <Tap key={label} onPress={onPress} className={box}>
            {content}
          </Tap>
        ) : (
          <View key={label} className={box}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

/** A labelled value on a record. Nothing is drawn when it is empty. */
export function Detail({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) return null;
  return (
    <View>
      <Text size="small" tone="quiet">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

/** A row of a menu. */
export function MenuRow({
  icon,
  label,
  detail,
  onPress,
}: {
  icon: IconName;
  label: string;
  detail?: string;
  onPress(): unknown;
}) {
  return (
    <Tap aria-label={label} onPress={onPress} className="min-h-12 flex-row items-center gap-4 py-1">
      <IconDisc name={icon} />
      <View className="flex-1">
        <Text>{label}</Text>
        {detail ? (
          <Text size="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="quiet" />
    </Tap>
  );
}
