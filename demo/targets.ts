import { addMonthsTo, targetEdits } from '@sales-crm/core/targets/months';
import { item } from './client';
import { dateInDays, type Firm } from './firm';

/** From three months back, so that a whole quarter always has its target. */
export async function seedTargets({ admin, rep, colleague, outsider }: Firm) {
  const month = addMonthsTo(dateInDays(0).slice(0, 7), -3);
  const edits = [
    ...targetEdits({ userId: rep.id, month, amount: '50000' }, 12),
    ...targetEdits({ userId: colleague.id, month, amount: '40000' }, 12),
    ...targetEdits({ userId: outsider.id, month, amount: '30000' }, 12),
  ];
  await admin.saveAll(edits.map(({ table, payload, id }) => item(table, payload, id)));
}
