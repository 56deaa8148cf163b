import type { Change } from '../changes/Change';
import { invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import { runPrepared } from '../database/prepared';
import type { Row } from '../database/tables';
import { productInput } from './schema';

async function requireUniqueSku({ db }: Change, { id, orgId, sku, skuKey }: Row<'products'>) {
  const build = () =>
    db
      .selectFrom('products')
      .select('name')
      .where('orgId', '=', orgId)
      .where('skuKey', '=', skuKey)
      .where('deletedAt', 'is', null)
      .where('id', '!=', id);
  const [other] = await runPrepared(db, 'same sku', build, [orgId, skuKey, id]);
  if (other) throw invalid(`${other.name} already has the SKU ${sku}.`, 'sku');
}

export const productRules = defineRules('products', {
  input: productInput,
  create: async (change, id, input) => requireUniqueSku(change, await change.insert('products', id, input)),
  update: async (change, product, input) => requireUniqueSku(change, await change.edit('products', product, input)),
  beforeRestore: requireUniqueSku,
});
