import { Platform } from 'react-native';

/** In a browser the app talks to the server that served it. On a phone the user types the address. */
export const fixedServerAddress = Platform.OS === 'web' ? window.location.origin : null;

/** Offered on a phone's first sign-in, where the build names one. */
export const suggestedServerAddress: string = process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? '';
