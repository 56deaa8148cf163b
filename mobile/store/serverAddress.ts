import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { fixedServerAddress, suggestedServerAddress } from '../environment/settings';
import { t } from '../i18n/i18n';

const KEY = 'serverAddress';

/** A typed address, with `https://` supplied. Only a development build takes one that is not encrypted. */
export const serverAddressInput = z
  .string()
  .trim()
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, ''))
  .pipe(z.url({ protocol: /^https?$/, error: t('auth.badAddress') }))
  // A browser's own address has already been judged by the server that served the page.
  .refine((address) => /^https:/i.test(address) || address === fixedServerAddress || __DEV__, t('auth.plainAddress'));

export const rememberServerAddress = (address: string) => AsyncStorage.setItem(KEY, address);

export const lastServerAddress = async () =>
  fixedServerAddress ?? ((await AsyncStorage.getItem(KEY)) || suggestedServerAddress);
