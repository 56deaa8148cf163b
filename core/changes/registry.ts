import type { z } from 'zod';
import { accountRules } from '../accounts/accountChanges';
import { contactRules } from '../accounts/contactChanges';
import { activityRules } from '../activities/changes';
import { caseCommentRules, caseRules } from '../cases/changes';
import { templateRules } from '../contact/templates';
import { customFieldRules } from '../customFields/changes';
import type { TableName } from '../database/tables';
import { dealRules } from '../deals/dealChanges';
import { stageRules } from '../deals/stageRules';
import { leadRules } from '../leads/changes';
import { productRules } from '../products/changes';
import { quoteRules } from '../quotes/changes';
import { targetRules } from '../targets/changes';
import { organisationRules } from '../team/organisationChanges';
import { userRules } from '../team/userChanges';
import type { AnyRules } from './rules';

/** The tables that a phone may write. */
const rulesByTable = {
  organisations: organisationRules,
  users: userRules,
  products: productRules,
  targets: targetRules,
  quotes: quoteRules,
  leads: leadRules,
  templates: templateRules,
  accounts: accountRules,
  contacts: contactRules,
  customFields: customFieldRules,
  deals: dealRules,
  stages: stageRules,
  activities: activityRules,
  cases: caseRules,
  caseComments: caseCommentRules,
};

export type WritableTable = keyof typeof rulesByTable;

/** What an outbox item for a table may carry, apart from `updatedAt`. */
export type Payload<T extends WritableTable> = Partial<z.input<(typeof rulesByTable)[T]['input']>> & {
  ownerId?: string;
  deletedAt?: string | null;
};

export const rulesFor = (table: TableName) =>
  (rulesByTable as Partial<Record<TableName, unknown>>)[table] as AnyRules | undefined;
