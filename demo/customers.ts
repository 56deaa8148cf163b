import { daysAgo, type Firm } from './firm';

const CUSTOMERS = [
  ['Acme Tools', 'Manufacturing'],
  ['Kestrel Foods', 'Food'],
  ['Quay Marine', 'Marine'],
  ['Norte Packaging', 'Packaging'],
  ['Harbour Freight Lines', 'Logistics'],
  ['Müller Antriebe GmbH', 'Manufacturing'],
  ['Pinewood Labs', 'Laboratories'],
  ['Orchard Supply', 'Agriculture'],
  ['Tern Aviation', 'Aviation'],
  ['Slate Quarries', 'Mining'],
  ['Lumen Glassworks', 'Manufacturing'],
  ['Fjord Cold Stores', 'Logistics'],
] as const;

export async function seedCustomers({ rep, colleague, outsider }: Firm) {
  for (const [index, [name, industry]] of CUSTOMERS.entries()) {
    const owner = index < 7 ? rep : index < 10 ? colleague : outsider;
    const updatedAt = daysAgo(200 - index);
    const account = await owner.save('accounts', { name, industry, phone: `+44 113 496 0${100 + index}`, updatedAt });
    await owner.save('contacts', {
      accountId: account.id,
      name: 'Purchasing Desk',
      email: `buying@customer${index}.example`,
      isPrimary: true,
      updatedAt,
    });
  }
}
