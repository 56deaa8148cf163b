import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/theme';

const KINDS = {
  band: { colors: [colors['band-top'], colors['band-bottom']] },
  button: { colors: [colors['button-left'], colors['button-right']], start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
} as const;

/** Fills its parent, behind the parent's other children. */
export function Gradient({ kind }: { kind: keyof typeof KINDS }) {
  return <LinearGradient {...KINDS[kind]} style={StyleSheet.absoluteFill} />;
}
