import Big from 'big.js';
import { minorDigits } from './currencies';

/** Amounts stay below this, so that their minor units fit a JavaScript number. */
export const AMOUNT_LIMIT = '1000000000000';

/** Rounds half up to the currency's minor unit. */
export const roundMoney = (amount: Big.BigSource, currency: string) =>
  new Big(amount).toFixed(minorDigits(currency), Big.roundHalfUp);

export const toMinorUnits = (amount: string, currency: string) => Number(roundMoney(amount, currency).replace('.', ''));

export const fromMinorUnits = (units: number | string, currency: string) =>
  roundMoney(`${units}e-${minorDigits(currency)}`, currency);

/** `pct` percent of an amount, exact and unrounded. */
export const percentOf = (amount: Big.BigSource, pct: Big.BigSource) => new Big(amount).times(pct).times('0.01');

export const sumAmounts = (amounts: readonly Big.BigSource[], currency: string) =>
  roundMoney(
    amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0)),
    currency,
  );
