import { randomUUID } from 'node:crypto';

export const lineOf = (product, values = {}) => ({ id: randomUUID(), productId: product.id, qty: '1', ...values });

/** A firm that can quote: a 7% tax rate, the 15% limit, two products, and a customer of its rep. */
export async function openShop(firm, settings = {}) {
  const { admin, rep } = firm;
  await admin.save('organisations', { taxRatePct: '7', ...settings }, admin.orgId);
  const driver = await admin.save('products', { name: 'Torque driver', sku: 'TD-40', unitPrice: '100' });
  const visit = await admin.save('products', { name: 'Calibration visit', sku: 'SRV-CAL', unitPrice: '450' });
  const account = await rep.save('accounts', { name: 'Acme Tools', address: '1 Mill Lane\nLeeds' });
  /** The rep's quotation for one torque driver, with `values` on its line and `fields` on itself. */
  const draft = (values = {}, fields = {}, owner = rep) =>
    owner.save('quotes', { accountId: account.id, kind: 'quotation', lines: [lineOf(driver, values)], ...fields });
  return { ...firm, driver, visit, account, draft };
}
