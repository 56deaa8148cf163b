import { Text as NativeText, type TextProps } from 'react-native';
import { isTextLarge } from '../../theme/textSize';

const SIZES = { caption: 'text-xs', small: 'text-sm', body: 'text-base', title: 'text-xl', display: 'text-2xl' };

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  brand: 'text-brand',
  'brand-deep': 'text-brand-deep',
  white: 'text-white',
  blue: 'text-blue',
  green: 'text-green',
  amber: 'text-amber',
  red: 'text-red',
  violet: 'text-violet',
  grey: 'text-grey',
};

export type TextTone = keyof typeof TONES;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  tone?: TextTone;
  strong?: boolean;
}

export function Text({ size = 'body', tone = 'ink', strong, className = '', numberOfLines, ...props }: Props) {
  return (
    <NativeText
      className={`${strong ? 'font-strong' : 'font-regular'} ${SIZES[size]} ${TONES[tone]} ${className}`}
      numberOfLines={numberOfLines && isTextLarge() ? numberOfLines * 2 : numberOfLines}
      {...props}
    />
  );
}

/** A section's title. */
export function Heading({ children, tone = 'brand' }: { children: string; tone?: TextTone }) {
  return (
    <Text role="heading" aria-level={2} strong tone={tone} className="mt-2">
      {children}
    </Text>
  );
}
