import type { Payload } from '@sales-crm/core/changes/registry';
import { daysAgo, type Firm } from './firm';

const TEMPLATES: Payload<'templates'>[] = [
  {
    channel: 'email',
    name: 'After a first meeting',
    subject: '{ourCompany} and {company}',
    body: 'Dear {firstName},\n\nThank you for your time today. I will send the details we discussed shortly.\n\n{sender}',
  },
  {
    channel: 'email',
    name: 'Following up a quotation',
    subject: 'Our quotation for {company}',
    body: 'Dear {firstName},\n\nHave you had a chance to look at our quotation? I am happy to go through it.\n\n{sender}',
  },
  { channel: 'text', name: 'Missed you', body: 'Hello {firstName}, {sender} of {ourCompany} here. When may I call?' },
  { channel: 'text', name: 'Running late', body: 'Hello {firstName}, I am about 15 minutes late. Sorry! {sender}' },
];

/** Company, desk, source, status, age in days, and the days until the next step. */
const LEADS = [
  ['Birch Joinery', 'Workshop Office', 'web', 'new', 0, null],
  ['Cobalt Coatings', 'Plant Engineering', 'event', 'new', 2, null],
  ['Atlas Conveyors', 'Purchasing Desk', 'event', 'qualified', 6, 1],
  ['Søby Værft', 'Yard Office', 'referral', 'contacted', 9, null],
  ['Heron Hydraulics', 'Service Desk', 'cold', 'contacted', 12, -1],
  ['Marlow Dairies', 'Maintenance Team', 'web', 'disqualified', 20, null],
  ['Granite Rail Works', 'Depot Stores', 'referral', 'qualified', 4, 3],
  ['Juniper Plastics', 'Purchasing Desk', 'event', 'new', 5, null],
  ['Wren Instruments', 'Front Office', 'cold', 'contacted', 15, 2],
  ['Česká Ocel', 'Export Desk', 'event', 'contacted', 7, 4],
] as const;

export async function seedLeads({ admin, rep, colleague, outsider }: Firm) {
  for (const template of TEMPLATES) await admin.save('templates', template);
  for (const [index, [company, contactName, source, status, age, nextStep]] of LEADS.entries()) {
    const owner = index < 6 ? rep : index < 9 ? colleague : outsider;
    const { id } = await owner.save('leads', {
      company,
      contactName,
      source,
      status,
      phone: `+44 113 496 0${200 + index}`,
      email: `hello@lead${index}.example`,
      tags: source === 'event' ? ['Trade fair'] : [],
      disqualifiedReason: status === 'disqualified' ? 'No budget' : null,
      updatedAt: daysAgo(age),
    });
    if (status === 'new') continue;
    const link = { relatedType: 'lead', relatedId: id, updatedAt: daysAgo(age - 1) } as const;
    const notes = 'Replacing equipment this year. Asked for prices and lead times.';
    await owner.save('activities', {
      ...link,
      type: 'call',
      title: `Call to ${contactName}`,
      outcome: 'reached',
      notes,
    });
    if (nextStep === null) continue;
    await owner.save('activities', {
      ...link,
      type: 'task',
      title: `Follow up with ${contactName}`,
      dueAt: daysAgo(-nextStep),
    });
  }
}
