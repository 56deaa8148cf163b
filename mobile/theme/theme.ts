import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import palette from './colors.json';

export const colors = palette;
export type ColorName = keyof typeof colors;

export const fonts = { Inter: Inter_400Regular, InterSemiBold: Inter_600SemiBold };
