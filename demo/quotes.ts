import { randomUUID } from 'node:crypto';
import { dateInDays, daysAgo, type Firm } from './firm';

type Fate = 'draft' | 'sent' | 'approved' | 'not_approved' | 'declined' | 'accepted' | 'ordered';
type Line = [sku: string, qty: string, discountPct?: string];

const QUOTES: [customer: string, age: number, fate: Fate, lines: Line[]][] = [
  [
    'Acme Tools',
    95,
    'ordered',
    [
      ['TD-40', '40', '8'],
      ['SRV-CAL', '2'],
    ],
  ],
  [
    'Tern Aviation',
    70,
    'ordered',
    [
      ['TD-90', '24', '5'],
      ['SRV-TRAIN', '2'],
    ],
  ],
  [
    'Kestrel Foods',
    55,
    'ordered',
    [
      ['CB-600', '85.5', '10'],
      ['DM-22', '3'],
      ['HB-830', '2000'],
    ],
  ],
  ['Orchard Supply', 44, 'sent', [['PR-27', '18', '5']]],
  ['Pinewood Labs', 36, 'sent', [['SRV-YEAR', '1']]],
  [
    'Quay Marine',
    27,
    'sent',
    [
      ['SRV-YEAR', '2', '10'],
      ['SRV-CAL', '3'],
    ],
  ],
  ['Harbour Freight Lines', 20, 'declined', [['PR-27', '60', '12']]],
  ['Slate Quarries', 12, 'not_approved', [['DM-22', '6', '35']]],
  [
    'Müller Antriebe GmbH',
    9,
    'accepted',
    [
      ['FI-40', '8', '7.5'],
      ['DM-22', '8', '7.5'],
    ],
  ],
  [
    'Acme Tools',
    5,
    'approved',
    [
      ['TD-90', '50', '18'],
      ['SLC-900', '5'],
      ['SRV-TRAIN', '1'],
    ],
  ],
  ['Tern Aviation', 2, 'sent', [['SLC-900', '10', '22']]],
  [
    'Kestrel Foods',
    0.2,
    'sent',
    [
      ['PR-27', '120', '20'],
      ['SRV-TRAIN', '2'],
    ],
  ],
  [
    'Norte Packaging',
    0.1,
    'draft',
    [
      ['TD-40', '2', '10'],
      ['SRV-CAL', '1'],
    ],
  ],
];

export async function seedQuotes({ admin, rep, colleague, outsider, manager }: Firm) {
  const products = await admin.all('products');
  const accounts = await admin.all('accounts');
  const contacts = await admin.all('contacts');
  const deals = await admin.all('deals');
  for (const [customer, age, fate, lines] of QUOTES) {
    const account = accounts.find(({ name }) => name === customer);
    const owner = [rep, colleague, outsider].find(({ id }) => id === account?.ownerId);
    if (!account || !owner) throw new Error(`The demo has no customer named ${customer}.`);
    // Each step comes a little after the last, and all of them before now.
    const step = (count: number) => ({ updatedAt: daysAgo(age - Math.min(age / 10, 1) * count) });
    const { id } = await owner.save('quotes', {
      accountId: account.id,
      contactId: contacts.find(({ accountId }) => accountId === account.id)?.id,
      dealId:
        fate === 'ordered' ? null : deals.find(({ accountId, closedAt }) => accountId === account.id && !closedAt)?.id,
      lines: lines.map(([sku, qty, discountPct]) => ({
        id: randomUUID(),
        productId: products.find((product) => product.sku === sku)?.id,
        qty,
        discountPct,
      })),
      // The server takes no acceptance of a quotation that expired weeks ago.
      validUntil: fate === 'ordered' ? dateInDays(2) : undefined,
      ...step(0),
    });
    if (fate !== 'draft') await owner.save('quotes', { status: 'sent', ...step(1) }, id);
    if (fate === 'approved') await manager.save('quotes', { status: 'sent', ...step(2) }, id);
    if (fate === 'not_approved')
      await manager.save('quotes', { status: 'rejected', statusReason: 'Below cost. 20% at most.', ...step(2) }, id);
    if (fate === 'declined')
      await owner.save(
        'quotes',
        { status: 'rejected', statusReason: 'Project put off until next year', ...step(3) },
        id,
      );
    if (fate === 'accepted' || fate === 'ordered') await owner.save('quotes', { status: 'accepted', ...step(3) }, id);
    if (fate === 'ordered') await owner.save('quotes', { kind: 'order', sourceQuoteId: id, ...step(4) });
  }
}
