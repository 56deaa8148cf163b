import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { column, defineTable, derived } from '../database/columns';
import { fold, searchText } from '../text/search';

export const products = defineTable(
  {
    name: column.text(),
    sku: column.text(),
    unitPrice: column.text('0'),
    active: column.bool(true),
    skuKey: derived(column.text()),
    search: derived(column.text()),
  },
  ({ name, sku }) => ({ skuKey: fold(sku), search: searchText(name, sku) }),
);

export const productInput = z.strictObject({
  name: inputs.requiredText('Name'),
  sku: inputs.requiredText('SKU', 80),
  unitPrice: inputs.amount('Unit price'),
  active: z.boolean().optional(),
});
