import type { Change } from '../changes/Change';
import { forbidden, invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import { organisationInput } from './schema';

async function holdsAmounts({ db, viewer }: Change) {
  for (const table of ['deals', 'quotes'] as const) {
    if (await db.selectFrom(table).select('id').where('orgId', '=', viewer.org.id).limit(1).executeTakeFirst())
      return true;
  }
  return false;
}

async function requirePhoneZone({ now }: Change, zone: string) {
  const known = (await import('../time/phoneZones')).zoneForPhones(zone, now);
  if (!known) throw invalid('Phones do not know this time zone. Choose one such as Europe/Berlin.', 'timeZone');
  return known;
}

export const organisationRules = defineRules('organisations', {
  input: organisationInput,
  create() {
    throw forbidden('An organisation is created by registering.');
  },
  async update(change, org, input) {
    if (input.currency && input.currency !== org.currency && (await holdsAmounts(change))) {
      throw invalid('The currency cannot change once a deal or quote exists.', 'currency');
    }
    const zone = change.authority && input.timeZone && { timeZone: await requirePhoneZone(change, input.timeZone) };
    await change.edit('organisations', org, { ...input, ...zone });
  },
  beforeDelete() {
    throw forbidden('An organisation cannot be deleted.');
  },
});
