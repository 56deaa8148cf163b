import { t } from '../../i18n/i18n';

/** A SKU of digits alone is labelled, or it would read as a quantity. */
export const skuText = (sku: string) => (/\p{L}/u.test(sku) ? sku : `${t('products.sku')} ${sku}`);
