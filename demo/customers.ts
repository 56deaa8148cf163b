import type { Payload } from '@sales-crm/core/changes/registry';
import { item, type Client } from './client';
import { daysAgo, type Firm } from './firm';

const CUSTOMERS = [
  ['Acme Tools', 'Manufacturing', 'Leeds', 53.7997, -1.5492],
  ['Kestrel Foods', 'Food', 'York', 53.959, -1.0815],
  ['Quay Marine', 'Marine', 'Hull', 53.7443, -0.3325],
  ['Norte Packaging', 'Packaging', 'Bradford', 53.7939, -1.7521],
  ['Harbour Freight Lines', 'Logistics', 'Goole', 53.7037, -0.8769],
  ['Müller Antriebe GmbH', 'Manufacturing', 'Sheffield', 53.3811, -1.4701],
  ['Pinewood Labs', 'Laboratories', 'Harrogate', 53.9921, -1.5418],
  ['Orchard Supply', 'Agriculture', 'Hereford', 52.0565, -2.716],
  ['Tern Aviation', 'Aviation', 'Bristol', 51.4545, -2.5879],
  ['Slate Quarries', 'Mining', 'Exeter', 50.7184, -3.5339],
  ['Lumen Glassworks', 'Manufacturing', 'Dover', 51.1279, 1.3134],
  ['Fjord Cold Stores', 'Logistics', 'Aberdeen', 57.1497, -2.0943],
] as const;

const TIERS = ['Gold', 'Silver', 'Bronze'];
const PINNED_NOTES = ['Sign in at gate 2; safety boots needed.', 'No visits on Fridays. Orders need a PO number.'];

const HISTORY: Payload<'activities'>[] = [
  {
    type: 'call',
    title: 'Volume pricing',
    outcome: 'reached',
    notes: 'Wants 40 units by March and asked for 12% off.',
  },
  { type: 'visit', title: 'Site walk-round', notes: 'The second line is due for replacement this year.' },
  { type: 'email', title: 'Sent the new catalogue', outcome: 'sent' },
  { type: 'note', title: 'Budget', notes: 'Spending above 20,000 goes to the board, which meets monthly.' },
];

/** Gives the id of the customers' tier field. Leads have its twin, so that a tier carries over on conversion. */
async function seedCustomFields(admin: Client) {
  const tier = { label: 'Tier', type: 'choice', choices: TIERS } as const;
  await admin.save('customFields', { ...tier, tableName: 'leads' });
  await admin.save('customFields', { tableName: 'deals', label: 'Competitor', type: 'text' });
  return (await admin.save('customFields', { ...tier, tableName: 'accounts' })).id;
}

export async function seedCustomers({ admin, rep, colleague, outsider }: Firm) {
  const tierId = await seedCustomFields(admin);
  for (const [index, [name, industry, town, lat, lng]] of CUSTOMERS.entries()) {
    const owner = index < 7 ? rep : index < 10 ? colleague : outsider;
    const updatedAt = daysAgo(200 - index);
    const domain = `customer${index}.example`;
    const { id: accountId } = await owner.save('accounts', {
      name,
      industry,
      address: `Unit ${index + 3}, Example Trading Estate, ${town}`,
      lat,
      lng,
      phone: `+44 113 496 0${100 + index}`,
      email: `office@${domain}`,
      website: domain,
      paymentTerms: index % 3 ? '30 days' : '60 days',
      pinnedNote: PINNED_NOTES[index],
      tags: index % 4 ? [] : ['key account'],
      custom: { [tierId]: TIERS[index % 3] },
      updatedAt,
    });
    const contact = (details: Payload<'contacts'>) => item('contacts', { ...details, accountId, updatedAt });
    const buyer = contact({
      name: 'Purchasing Desk',
      email: `buying@${domain}`,
      mobile: `+44 7700 900${100 + index}`,
      buyingRole: 'buyer',
      isPrimary: true,
    });
    const engineer = contact({ name: 'Site Engineer', phone: `+44 113 496 0${200 + index}`, buyingRole: 'technical' });
    // Later customers were last heard from longer ago, which gives the "no contact" filter something to find.
    const history = HISTORY.map((activity, step) =>
      item('activities', {
        ...activity,
        relatedType: 'account',
        relatedId: accountId,
        contactId: activity.type === 'call' ? buyer.recordId : null,
        updatedAt: daysAgo(3 + index * 9 + step * 17),
      }),
    );
    await owner.saveAll([buyer, engineer, ...history]);
  }
}
