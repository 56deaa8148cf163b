// Gestures need no root in a browser, and importing theirs would put Reanimated in the first load.
export { View as GestureRoot } from 'react-native';
