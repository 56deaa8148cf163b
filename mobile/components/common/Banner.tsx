import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const FILLS = { red: 'bg-red-fill', blue: 'bg-blue-fill' };

interface Props {
  label: string;
  icon: IconName;
  tone: keyof typeof FILLS;
  onPress(): unknown;
}

/** A strip from edge to edge that names a state, and leads to where it can be changed. */
export function Banner({ label, icon, tone, onPress }: Props) {
  return (
    <Tap onPress={onPress} className={`min-h-11 flex-row items-center justify-center gap-2 px-4 py-1 ${FILLS[tone]}`}>
      <Icon name={icon} size={16} color={tone} />
      <Text size="small" strong tone={tone} className="shrink">
        {label}
      </Text>
    </Tap>
  );
}
