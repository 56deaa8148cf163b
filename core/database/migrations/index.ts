import { createTeam } from './001-team';
import { createLeads } from './002-leads';
import { createAccounts } from './003-accounts';
import { createDeals } from './004-deals';
import { createActivities } from './005-activities';
import { createQuotes } from './006-quotes';
import { createCases } from './007-cases';
import { createTargets } from './008-targets';
import { createHandovers } from './010-handovers';
import { markMergedHistory } from './011-mergedHistory';

/** The tables that both sides hold. A released migration is never edited. */
export const sharedMigrations = {
  '001': createTeam,
  '002': createLeads,
  '003': createAccounts,
  '004': createDeals,
  '005': createActivities,
  '006': createQuotes,
  '007': createCases,
  '008': createTargets,
  '010': createHandovers,
  '011': markMergedHistory,
};
