import { item } from './client';
import { daysAgo, type Firm } from './firm';

const PRODUCTS = [
  ['Torque driver TD-40', 'TD-40', '100'],
  ['Torque driver TD-90', 'TD-90', '245'],
  ['Calibration visit', 'SRV-CAL', '450'],
  ['Annual service plan', 'SRV-YEAR', '2400'],
  ['Conveyor belt, per metre', 'CB-600', '64.22'],
  ['Drive motor 2.2 kW', 'DM-22', '1180'],
  ['Frequency inverter 4 kW', 'FI-40', '865'],
  ['Pallet racking bay', 'PR-27', '329.5'],
  ['Safety light curtain', 'SLC-900', '1420'],
  ['Hex bolt M8 × 30', 'HB-830', '0.0925'],
  ['Operator training, per day', 'SRV-TRAIN', '780'],
  ['Freight', 'FREIGHT', '0'],
] as const;

export async function seedProducts({ admin }: Firm) {
  const updatedAt = daysAgo(300);
  await admin.saveAll([
    ...PRODUCTS.map(([name, sku, unitPrice]) => item('products', { name, sku, unitPrice, updatedAt })),
    item('products', { name: 'Torque driver TD-20', sku: 'TD-20', unitPrice: '72', active: false, updatedAt }),
  ]);
  const profile = {
    address: '12 Foundry Road\nLeeds LS10 1AB\nUnited Kingdom',
    phone: '+44 113 496 0000',
    email: 'sales@demo.example',
    taxNumber: 'GB 000 0000 00',
    quoteTerms: 'Delivery within 15 working days of the order. Goods remain our property until paid in full.',
  };
  await admin.save('organisations', profile, admin.orgId);
}
