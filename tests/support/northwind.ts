import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { item } from '../../demo/client';
import { lineOf } from './quoting';

/** The folder holding the Northwind files. The tests that read them are registered only when it is set. */
export const samples = process.env.CRM_SAMPLES_DIR;

const read = (name) =>
  Papa.parse(readFileSync(join(samples, `northwind-${name}.csv`), 'utf8'), {
    header: true,
    skipEmptyLines: true,
    transform: (cell) => (cell === 'NULL' ? null : cell),
  }).data;

/** Sends Northwind's customers, products and orders through the HTTP API, each order as a quotation that is then sent. */
export async function loadNorthwind({ admin, rep }) {
  const catalogue = read('products').map((row) => ({
    row,
    ...item('products', { name: row.productName, sku: row.productID, unitPrice: row.unitPrice }),
  }));
  const productIds = new Map(catalogue.map(({ row, recordId }) => [row.productID, recordId]));
  await admin.saveAll(catalogue.map(({ row: _, ...product }) => product));

  const accounts = read('customers').map(({ companyName, address, postalCode, city, country, phone }) =>
    item('accounts', {
      name: companyName,
      address: [address, postalCode, city, country].filter(Boolean).join(', '),
      phone,
    }),
  );
  const orders = new Map();
  for (const { orderID, productID, unitPrice, quantity, discount } of read('order-details')) {
    const line = lineOf(
      { id: productIds.get(productID) },
      { qty: quantity, unitPrice, discountPct: String(Math.round(discount * 100)) },
    );
    orders.set(orderID, [...(orders.get(orderID) ?? []), line]);
  }
  const quotes = [...orders].map(([customerReference, lines], index) =>
    item('quotes', {
      accountId: accounts[index % accounts.length].recordId,
      kind: 'quotation',
      customerReference,
      lines,
    }),
  );
  await rep.saveAll([
    ...accounts,
    ...quotes,
    ...quotes.map(({ recordId }) => item('quotes', { status: 'sent' }, recordId)),
  ]);
  await admin.saveAll(
    catalogue
      .filter(({ row }) => row.discontinued === '1')
      .map(({ recordId }) => item('products', { active: false }, recordId)),
  );
}
