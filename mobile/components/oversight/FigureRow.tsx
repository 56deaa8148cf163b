import { View } from 'react-native';
import { dotted } from '../../i18n/format';
import { isTextLarge } from '../../theme/textSize';
import { Icon, type IconName } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text, type TextTone } from '../common/Text';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  value?: string;
  tone?: TextTone;
  onPress(): unknown;
}

/** A line of a card that leads to the records it counts. */
export function FigureRow({ icon, label, detail, value, tone = 'ink', onPress }: Props) {
  const stacks = isTextLarge();
  const figure = value ? (
    <Text size="small" strong tone={tone}>
      {value}
    </Text>
  ) : null;
  return (
    <Tap
      aria-label={dotted(label, value, detail)}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 py-1"
    >
      <Icon name={icon} size={18} color={tone === 'ink' ? 'brand' : tone} />
      <View className="flex-1">
        <Text>{label}</Text>
        {stacks && figure}
        {detail ? (
          <Text size="caption" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {!stacks && figure}
      <Icon name="chevron-right" size={16} color="quiet" />
    </Tap>
  );
}
