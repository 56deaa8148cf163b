import type { Change } from '../changes/Change';
import { editTimeOf } from '../changes/fieldMerge';
import * as inputs from '../changes/inputs';
import { invalid, parseOrRefuse } from '../changes/refusal';
import type { AnyRow } from '../database/tables';
import { companionOf, customIdOf, isBlank, mergeableFields, valueOf, type MergeTable } from './fields';

const NOTE_FIELDS = { leads: 'notes', accounts: 'pinnedNote' };

function combined(table: MergeTable, kept: AnyRow, other: AnyRow) {
  const noteField = NOTE_FIELDS[table];
  const notes = [...new Set([kept[noteField], other[noteField]])].filter(Boolean).join('\n\n');
  const tags = [...new Set([kept.tags, other.tags].flat())];
  const values = {
    [noteField]: parseOrRefuse(inputs.optionalText('The two notes together', inputs.NOTE_LIMIT), notes),
    tags: parseOrRefuse(inputs.textList('Tag'), tags),
    doNotContact: kept.doNotContact || other.doNotContact,
  };
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(kept[field])),
  );
}

/** Gives the surviving record the values chosen from the other, and those that only the other has. */
export async function mergeValues(change: Change, table: MergeTable, kept: AnyRow, other: AnyRow, take: string[]) {
  const mergeable = mergeableFields(table, other);
  const unknown = take.find((field) => !mergeable.includes(field));
  if (unknown !== undefined) throw invalid(`This field cannot be chosen in a merge: ${unknown.slice(0, 60)}`);

  const values = combined(table, kept, other);
  const custom: Record<string, unknown> = {};
  const times: Record<string, string> = {};
  const taken = mergeable
    .filter((field) => take.includes(field) || isBlank(valueOf(kept, field)))
    .flatMap((field) => [field, companionOf[field] ?? field]);
  for (const field of taken) {
    const customId = customIdOf(field);
    (customId ? custom : values)[customId ?? field] = valueOf(other, field);
    times[field] = [editTimeOf(kept, field), editTimeOf(other, field)].sort()[0] as string;
  }
  const saved = (await change.update(table, kept as never, { ...values, custom } as never)) as AnyRow;
  // A value that only changed places is no new edit, so one made offline before the merge still beats it.
  await change.update(table, saved as never, { fieldTimes: { ...saved.fieldTimes, ...times } });
}
