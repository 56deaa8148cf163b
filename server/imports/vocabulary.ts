import { buyingRoles } from '@sales-crm/core/accounts/schema';
import { liveStages } from '@sales-crm/core/deals/stageMoves';
import { leadSources, leadStatuses } from '@sales-crm/core/leads/schema';
import { activeTeam, type Viewer } from '@sales-crm/core/team/directory';
import { fold } from '@sales-crm/core/text/search';
import { OTHER_VALUES, type ImportOption, type ValueTopic } from '@sales-crm/core/transfer/contract';
import { wordKey } from './fields';

/** The values that a field can take, and the words that a file may use for them. */
export interface Vocabulary {
  options: ImportOption[];
  find(text: string): string | undefined;
  /** Stands for an unknown word unless the user chooses otherwise. */
  fallback?: string;
}

export type Vocabularies = Partial<Record<ValueTopic, Vocabulary>>;

/** A word that fits two values, as a name that two users share does, is unknown. */
function finder(entries: [value: string, words: string[]][], keyOf = wordKey) {
  const values = new Map<string, string | undefined>();
  for (const [value, words] of entries) {
    for (const key of new Set([value, ...words].map(keyOf))) values.set(key, values.has(key) ? undefined : value);
  }
  values.delete('');
  return (text: string) => values.get(keyOf(text));
}

const labelOf = (value: string) => value.charAt(0).toUpperCase() + value.slice(1).replace('_', ' ');

function fixed<Value extends string>(values: readonly Value[], synonyms: Partial<Record<Value, string>> = {}) {
  return {
    options: values.map((value) => ({ value, label: labelOf(value) })),
    find: finder(values.map((value) => [value, synonyms[value]?.split(',') ?? []])),
  };
}

const status = fixed(leadStatuses, {
  new: 'open, not contacted, open - not contacted, cold',
  contacted: 'working, working - contacted, attempted to contact, in progress, connected, nurturing, warm',
  qualified: 'pre-qualified, open deal, hot, in contract',
  disqualified: 'unqualified, not qualified, junk lead, lost lead, closed - not converted',
  converted: 'closed - converted',
});

const source = fixed(leadSources, {
  web: 'website, web form, online, online store, organic search, paid search, web download, web research',
  referral: 'referrals, partner referral, employee referral, external referral, word of mouth, partner',
  event: 'trade show, fair, trade fair, conference, seminar, webinar, exhibition',
  cold: 'cold call, cold email, outbound, purchased list',
});

function stagesOf(viewer: Viewer): Vocabulary {
  const stages = liveStages(viewer);
  const byName = finder(stages.map(({ id, name }) => [id, [name]]));
  const byUsualName = finder(
    ['won', 'lost'].map((kind) => [stages.find((stage) => stage.kind === kind)?.id ?? '', [kind, `closed ${kind}`]]),
  );
  return {
    options: stages.map(({ id, name }) => ({ value: id, label: name })),
    find: (text) => byName(text) ?? byUsualName(text),
  };
}

function ownersOf(viewer: Viewer): Vocabulary {
  const options = activeTeam(viewer).map(({ id, name }) => ({ value: id, label: name }));
  // A rep imports to herself, whomever the file names.
  if (viewer.user.role === 'rep') return { options, find: () => viewer.user.id };
  const team = [...viewer.users.values()].filter(({ id }) => viewer.team.has(id));
  return {
    options,
    find: finder(
      team.map(({ id, name, email }) => [id, [name, email]]),
      fold,
    ),
  };
}

/** With no viewer, as in a dry run, stages and owners stay as the file has them. */
export const vocabulariesOf = (viewer: Viewer | null): Vocabularies => ({
  status: { ...status, options: status.options.filter(({ value }) => value !== 'converted') },
  source: { ...source, fallback: 'other' },
  role: fixed(buyingRoles),
  ...(viewer && { stage: stagesOf(viewer), owner: ownersOf(viewer) }),
});

export const questionKey = (topic: ValueTopic, text: string) => `${topic}:${fold(text).slice(0, 200)}`;

/** The value that the user chose for an unknown word, which she may give by its id or by any word for it. */
export function answerFor(topic: ValueTopic, vocabulary: Vocabulary, answers: Record<string, string>, text: string) {
  const answer = answers[questionKey(topic, text)] ?? answers[questionKey(topic, OTHER_VALUES)];
  return answer === undefined ? vocabulary.fallback : vocabulary.find(answer);
}
