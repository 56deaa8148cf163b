/// <reference types="nativewind/types" />
/// <reference types="expo/types" />

// Imported alone, the bar leaves the library's SVG shapes out of the bundle.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
