import { RowStore } from '@sales-crm/core/database/rows';
import { nextStatuses } from '@sales-crm/core/cases/lifecycle';
import { requestFor, stepsOpenTo } from '@sales-crm/core/quotes/lifeCycle';
import { targetId } from '@sales-crm/core/targets/schema';

/** Free-text fields. Each edit of one types a token, whose fate is then traced. */
const TYPED_FIELDS = {
  leads: ['company', 'jobTitle', 'notes'],
  accounts: ['name', 'address', 'phone'],
  contacts: ['name', 'title'],
  deals: ['title'],
  activities: ['title', 'notes'],
  cases: ['subject'],
  quotes: ['notes'],
};
const LINKS = { leads: 'lead', accounts: 'account', deals: 'deal', cases: 'case' };
const OWNED = ['leads', 'accounts', 'accounts', 'deals', 'quotes', 'cases'];

export class NothingToActOn extends Error {}

/** What a user has before her: only what is on her own phone. */
function deskOf({ store, world: { dice, users, now } }) {
  const { viewer } = store;
  const one = (values) => {
    if (values.length === 0) throw new NothingToActOn();
    return dice.pick(values);
  };
  async function record(table, fits = (row) => !row.deletedAt) {
    const rows = await new RowStore(store.db, 'USD').where(table, 'orgId', viewer.org.id);
    return one(rows.filter(fits).sort((a, b) => a.id.localeCompare(b.id)));
  }
  return {
    dice,
    viewer,
    now: new Date(now).toISOString(),
    one,
    record,
    idOf: async (table) => (await record(table)).id,
    teammate: () => one(users.filter((id) => viewer.team.has(id))),
    stage: () => one(viewer.stages.filter(({ deletedAt }) => !deletedAt).sort((a, b) => a.name.localeCompare(b.name))),
    add: (table, payload) => ({ table, id: dice.id(), payload }),
  };
}

const edit = (table, id, payload, extra = {}) => ({ table, id, payload, ...extra });

/** Each action with how often it is chosen and, unless everyone does, who takes it. */
const ACTIONS = {
  'add a lead': [3, ({ add, dice }) => add('leads', { company: dice.token() })],
  'add a customer': [2, ({ add, dice }) => add('accounts', { name: dice.token() })],
  'add a contact': [2, async (d) => d.add('contacts', { accountId: await d.idOf('accounts'), name: d.dice.token() })],
  'add a deal': [
    3,
    async (d) =>
      d.add('deals', {
        accountId: await d.idOf('accounts'),
        title: d.dice.token(),
        amount: '10.5',
        ownerId: d.teammate(),
      }),
  ],
  'log an activity': [
    6,
    async (d) => {
      const table = d.one(Object.keys(LINKS));
      const link = { relatedType: LINKS[table], relatedId: await d.idOf(table) };
      return d.add('activities', {
        type: d.one(['call', 'task']),
        title: d.dice.token(),
        userId: d.teammate(),
        ...link,
      });
    },
  ],
  'finish a task': [1, async (d) => edit('activities', await d.idOf('activities'), { done: true })],
  'edit a field': [
    26,
    async (d) => {
      const table = d.one(['leads', 'accounts', 'accounts', ...Object.keys(TYPED_FIELDS)]);
      const [row, field] = [await d.record(table), d.one(TYPED_FIELDS[table])];
      return edit(table, row.id, { [field]: d.dice.token() }, { replaces: { field, value: row[field] } });
    },
  ],
  'fill a custom field': [
    3,
    async (d) => {
      const field = await d.record('customFields');
      return edit(field.tableName, await d.idOf(field.tableName), { custom: { [field.id]: d.dice.token() } });
    },
  ],
  'convert a lead': [
    5,
    async (d) => {
      const accountId = d.dice.percent(25) ? await d.idOf('accounts') : d.dice.id();
      const conversion = { accountId, contactId: d.dice.id(), dealId: d.dice.id() };
      return edit('leads', await d.idOf('leads'), { status: 'converted', conversion });
    },
  ],
  merge: [
    5,
    async (d) => {
      const table = d.one(['leads', 'accounts']);
      const id = await d.idOf(table);
      const other = await d.record(table, (row) => !row.deletedAt && row.id !== id);
      return edit(table, id, { merge: { id: other.id } });
    },
  ],
  'move a deal': [4, async (d) => edit('deals', await d.idOf('deals'), { stageId: d.stage().id, lostReason: 'Price' })],
  'draft a quote': [
    1,
    async (d) => {
      const line = { id: d.dice.id(), productId: await d.idOf('products'), qty: '2', discountPct: d.one(['0', '20']) };
      return d.add('quotes', { accountId: await d.idOf('accounts'), kind: 'quotation', lines: [line] });
    },
  ],
  'change a quote line': [
    2,
    async (d) => {
      const { id, lines } = await d.record('quotes');
      return edit('quotes', id, { lines: [{ id: d.one(lines).id, qty: String(1 + d.dice.below(9)) }] });
    },
  ],
  'take a quote a step on': [
    7,
    async (d) => {
      const quote = await d.record('quotes');
      const steps = stepsOpenTo(d.viewer, quote, d.now.slice(0, 10)).filter((step) => step !== 'delete');
      return { table: 'quotes', ...requestFor(quote, d.one([...steps.slice(0, 1), ...steps]), 'Because') };
    },
  ],
  'open a case': [1, async (d) => d.add('cases', { accountId: await d.idOf('accounts'), subject: d.dice.token() })],
  'comment on a case': [2, async (d) => d.add('caseComments', { caseId: await d.idOf('cases'), body: d.dice.token() })],
  'move a case': [
    2,
    async (d) => {
      const ticket = await d.record('cases');
      return edit('cases', ticket.id, { status: d.one(nextStatuses(ticket, d.now)) });
    },
  ],
  delete: [
    6,
    async (d) => {
      const table = d.one(Object.keys(TYPED_FIELDS));
      return edit(table, await d.idOf(table), {}, { op: 'delete' });
    },
  ],
  restore: [
    14,
    async (d) => {
      const table = d.one(Object.keys(TYPED_FIELDS));
      return edit(table, (await d.record(table, (row) => row.deletedAt)).id, { deletedAt: null });
    },
  ],
  reassign: [
    16,
    async (d) => {
      const table = d.one(OWNED);
      return edit(table, await d.idOf(table), { ownerId: d.teammate() });
    },
    ['manager', 'admin'],
  ],
  'set a target': [
    1,
    (d) => {
      const userId = d.teammate();
      return edit('targets', targetId(userId, '2030-01'), { userId, month: '2030-01', amount: '500' });
    },
    ['manager', 'admin'],
  ],
  'change a role': [8, (d) => edit('users', d.teammate(), { role: d.one(['rep', 'manager', 'admin']) }), ['admin']],
  'change a manager': [10, (d) => edit('users', d.teammate(), { managerId: d.teammate() }), ['admin']],
  deactivate: [5, (d) => edit('users', d.teammate(), { active: false, transferToId: d.teammate() }), ['admin']],
  'remove a stage': [8, (d) => edit('stages', d.stage().id, { replacedById: d.stage().id }), ['admin']],
};

export const actionNames = Object.keys(ACTIONS);

/** An edit that this phone's user might make now. The phone's own rules may still refuse it. */
export async function chooseAction(phone, only = undefined) {
  const desk = deskOf(phone);
  const open = actionNames.filter((name) => ACTIONS[name][2]?.includes(desk.viewer.user.role) ?? true);
  const name = only ?? desk.one(open.flatMap((each) => Array(ACTIONS[each][0]).fill(each)));
  return { name, edit: await ACTIONS[name][1](desk) };
}
