import { handOverTasks } from '../changes/ownership';
import { invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import { checkCustomValues } from '../customFields/values';
import type { Row } from '../database/tables';
import { mergeInput } from '../merge/fields';
import { mergeRecords } from '../merge/mergeRecords';
import { convertLead } from './conversion';
import { conversionInput, leadInput } from './schema';

function refuseIfConverted(lead: Row<'leads'>) {
  if (lead.status === 'converted') throw invalid('This lead is already converted. Edit its customer instead.');
}

export const leadRules = defineRules('leads', {
  input: leadInput.extend({ conversion: conversionInput.optional(), merge: mergeInput.optional() }),
  actions: ['conversion', 'merge'],
  async create(change, id, { conversion, merge, ...fields }, { ownerId }) {
    if (merge) throw invalid('Save the lead before merging it.');
    if (conversion || fields.status === 'converted') throw invalid('Save the lead before converting it.', 'status');
    await checkCustomValues(change, 'leads', fields.custom);
    return change.insert('leads', id, { ownerId, ...fields });
  },
  async update(change, lead, { conversion, merge, status, ...fields }) {
    refuseIfConverted(lead);
    if (merge && (conversion || status || Object.keys(fields).length > 0)) throw invalid('Send a merge on its own.');
    if (merge) return mergeRecords(change, 'leads', lead, merge);
    await checkCustomValues(change, 'leads', fields.custom);
    if (status !== 'converted' && !conversion) {
      const saved = await change.edit('leads', lead, { ...fields, status });
      const hasStaleReason = saved.status !== 'disqualified' && saved.disqualifiedReason !== null;
      return hasStaleReason ? change.update('leads', saved, { disqualifiedReason: null }) : saved;
    }
    if (status !== 'converted' || !conversion)
      throw invalid('A conversion needs the status "converted" and the ids of its customer and contact.');
    return convertLead(change, await change.edit('leads', lead, fields), conversion);
  },
  beforeDelete: (_, lead) => refuseIfConverted(lead),
  beforeReassign: (_, lead) => refuseIfConverted(lead),
  afterReassign: (change, lead, from) => handOverTasks(change, 'relatedId', lead.id, from, lead.ownerId),
});
