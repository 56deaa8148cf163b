import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const KINDS = {
  main: { box: 'min-h-12 overflow-hidden bg-brand px-5', tone: 'white' },
  solid: { box: 'min-h-11 bg-brand px-4', tone: 'white' },
  outline: { box: 'min-h-11 border border-brand bg-white px-4', tone: 'brand' },
  link: { box: 'min-h-11 px-2', tone: 'brand' },
  danger: { box: 'min-h-11 border border-red bg-white px-4', tone: 'red' },
} as const;

interface ButtonProps extends TapProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
}

export function Button({ label, kind = 'main', icon, className = '', ...props }: ButtonProps) {
  const { box, tone } = KINDS[kind];
  return (
    <Tap
      aria-label={label}
      className={`flex-row items-center justify-center gap-2 rounded-[32px] py-2 ${box} ${className}`}
      {...props}
    >
      {kind === 'main' && <Gradient kind="button" />}
      {icon && <Icon name={icon} size={16} color={tone} />}
      <Text strong tone={tone} size={kind === 'main' ? 'body' : 'small'} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}

const DISCS = {
  plain: { box: 'bg-field', color: 'ink' },
  bare: { box: '', color: 'ink' },
  tint: { box: 'bg-tray', color: 'brand' },
  solid: { box: 'bg-brand', color: 'white' },
  onBand: { box: 'bg-white/20', color: 'white' },
} as const;

interface IconButtonProps extends TapProps {
  label: string;
  icon: IconName;
  kind?: keyof typeof DISCS;
}

export function IconButton({ label, icon, kind = 'plain', ...props }: IconButtonProps) {
  return (
    <Tap
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${DISCS[kind].box}`}
      {...props}
    >
      <Icon name={icon} color={DISCS[kind].color} />
    </Tap>
  );
}

/** The round "+" at the lower right of a list. */
export function AddButton({ label, onPress }: { label: string; onPress(): unknown }) {
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-brand shadow-lg"
    >
      <Icon name="plus" size={26} color="white" />
    </Tap>
  );
}
