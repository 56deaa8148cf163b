import { PixelRatio } from 'react-native';

/** How far text may grow where it does not scroll away, as in a header, and would otherwise take half the screen. */
export const FIXED_TEXT_SCALE = 1.3;

/** Whether the phone's text is set so large that what stands side by side must stack. */
export const isTextLarge = () => PixelRatio.getFontScale() > FIXED_TEXT_SCALE;
