import type { Row } from '@sales-crm/core/database/tables';
import type { OutboxItem } from '@sales-crm/core/sync/contract';
import { item, type Client } from './client';
import { dateInDays, daysAgo, type Firm } from './firm';

const LOST_REASONS = ['Price', 'Chose a competitor', 'No budget', 'Bad timing', 'No decision'];
const OPEN_STAGES = ['Prospect', 'Qualified', 'Proposal', 'Negotiation'];

interface Story {
  title: string;
  amount: number;
  /** How many days ago it entered each open stage, from the first. */
  path: number[];
  /** Days from today; negative in the past. */
  closesIn: number;
  /** How many days ago the close date was pushed back, by three weeks each time. */
  pushes?: number[];
  /** With it, the deal also has a recent call. */
  next?: string;
  ending?: { daysAgo: number; lostReason?: string };
}

const OPEN: Record<'rep' | 'colleague' | 'outsider', Story[]> = {
  rep: [
    { title: 'Line upgrade', amount: 18_400, path: [40, 28, 2], closesIn: 22, next: 'Send revised pricing' },
    { title: 'Cold store racking', amount: 42_000, path: [35, 21, 6], closesIn: 37 },
    { title: 'Annual service', amount: 6_000, path: [60, 44, 9], closesIn: -4, next: 'Chase the purchase order' },
    { title: 'Spare parts', amount: 3_200, path: [16, 11, 4], closesIn: 24, next: 'Confirm part numbers' },
    { title: 'Fleet tooling', amount: 31_000, path: [75, 55, 30, 5], closesIn: 9, next: 'Agree payment terms' },
    { title: 'Gearbox retrofit', amount: 15_000, path: [95, 70, 48, 26], closesIn: 33, pushes: [25, 3] },
    { title: 'Fume extraction', amount: 27_500, path: [24, 8], closesIn: 55, next: 'Book the site survey' },
    { title: 'Torque tool trial', amount: 4_800, path: [3], closesIn: 60, next: 'Drop off the trial kit' },
    { title: 'Second warehouse', amount: 64_000, path: [12], closesIn: 110, next: 'Ask for the floor plan' },
  ],
  colleague: [
    { title: 'Irrigation pumps', amount: 22_600, path: [50, 36, 19, 4], closesIn: 6, next: 'Collect the signature' },
    {
      title: 'Hangar lighting',
      amount: 38_900,
      path: [44, 25, 10],
      closesIn: 41,
      pushes: [2],
      next: 'Present to finance',
    },
    { title: 'Conveyor belts', amount: 12_750, path: [70, 41], closesIn: -11 },
    { title: 'Grading line', amount: 54_000, path: [20, 3], closesIn: 75, next: 'Gather requirements' },
    { title: 'Calibration contract', amount: 7_200, path: [1], closesIn: 45, next: 'First meeting' },
  ],
  outsider: [
    { title: 'Furnace controls', amount: 47_300, path: [80, 52, 27, 8], closesIn: 14, next: 'Review the contract' },
    { title: 'Dock levellers', amount: 19_900, path: [66, 40, 22], closesIn: 28, pushes: [30, 12] },
    { title: 'Packing robots', amount: 88_000, path: [30, 13], closesIn: 95, next: 'Arrange a reference visit' },
    { title: 'Door seals', amount: 2_900, path: [45], closesIn: 18 },
  ],
};

const PAST_TITLES = [
  'Compressor',
  'Safety rails',
  'Bearings',
  'Pallet trucks',
  'Welding bay',
  'Sensors',
  'Workbenches',
];
const CLOSED_DAYS_AGO = [1, 3, 9, 16, 24, 33, 41, 52, 66, 79, 95, 112, 130];

/** Four months of closed deals, about two won for each one lost. */
const pastStories = (shift: number): Story[] =>
  CLOSED_DAYS_AGO.map((base, index) => {
    const turn = index + shift * 4;
    const closed = base + shift;
    const isLost = turn % 3 === 2;
    return {
      title: `${PAST_TITLES[turn % PAST_TITLES.length]} ${index < PAST_TITLES.length ? 'order' : 'project'}`,
      amount: 4_000 + ((turn * 7_350) % 26_000),
      path: [38 + (turn % 9), 27, 15, 6].slice(0, isLost ? 2 + (turn % 2) : 4).map((days) => closed + days),
      closesIn: (turn % 7) - closed,
      ending: { daysAgo: closed, lostReason: isLost ? LOST_REASONS[(turn % 7) % LOST_REASONS.length] : undefined },
    };
  });

function tell(story: Story, customer: Pick<Row<'deals'>, 'accountId' | 'contactId'>, stageIds: Map<string, string>) {
  const { title, amount, path, closesIn, pushes = [], next, ending } = story;
  const [opened = 0, ...moves] = path;
  const closeDate = (pushesLeft: number) => dateInDays(closesIn - 21 * pushesLeft);
  const terms = { title, amount: String(amount), expectedClose: closeDate(pushes.length) };
  const deal = item('deals', { ...customer, ...terms, updatedAt: daysAgo(opened) });
  const edit = (days: number, fields: object) => item('deals', { ...fields, updatedAt: daysAgo(days) }, deal.recordId);
  const items: OutboxItem[] = [
    deal,
    ...moves.map((days, index) => edit(days, { stageId: stageIds.get(OPEN_STAGES[index + 1] as string) })),
    ...pushes.map((days, index) => edit(days, { expectedClose: closeDate(pushes.length - index - 1) })),
  ];
  if (ending) {
    const { lostReason } = ending;
    items.push(edit(ending.daysAgo, { stageId: stageIds.get(lostReason ? 'Lost' : 'Won'), lostReason }));
  }
  if (next) {
    const link = { relatedType: 'deal', relatedId: deal.recordId } as const;
    const updatedAt = daysAgo(Math.min(...path));
    const dueAt = `${dateInDays(1 + (amount % 7))}T10:00:00Z`;
    items.push(
      item('activities', { ...link, type: 'call', title: `Talked through ${title}`, outcome: 'reached', updatedAt }),
      item('activities', { ...link, type: 'task', title: next, dueAt, updatedAt }),
    );
  }
  return items;
}

async function seedPipeline(owner: Client, stories: Story[], stageIds: Map<string, string>) {
  const contacts = await owner.all('contacts');
  const accounts = (await owner.all('accounts'))
    .filter(({ ownerId, deletedAt }) => ownerId === owner.id && !deletedAt)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  await owner.saveAll(
    stories.flatMap((story, index) => {
      // A deal cannot be older than its customer.
      const known = accounts.filter(({ createdAt }) => createdAt < daysAgo(Math.max(...story.path)));
      const accountId = (known[index % known.length] as Row<'accounts'>).id;
      const contactId = contacts.find((contact) => contact.accountId === accountId && contact.isPrimary)?.id ?? null;
      return tell(story, { accountId, contactId }, stageIds);
    }),
  );
}

export async function seedDeals(firm: Firm) {
  await firm.admin.save('organisations', { lostReasons: LOST_REASONS }, firm.admin.orgId);
  const stageIds = new Map((await firm.admin.all('stages')).map(({ name, id }) => [name, id]));
  for (const [shift, name] of (['rep', 'colleague', 'outsider'] as const).entries()) {
    await seedPipeline(firm[name], [...OPEN[name], ...pastStories(shift)], stageIds);
  }
}
