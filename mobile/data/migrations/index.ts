import { createOutbox } from './001-outbox';
import { indexLeadList } from './002-leadList';
import { indexDealFlows } from './003-dealFlows';

/** The phone's own tables. A released migration is never edited. */
export const phoneMigrations = {
  '001': createOutbox,
  '002': indexLeadList,
  '003': indexDealFlows,
};
