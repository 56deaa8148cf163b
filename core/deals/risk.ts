import { sql, type SqlBool } from 'kysely';
import type { Reading } from '../database/reading';
import type { Row } from '../database/tables';
import { dateIn, DAY_MS } from '../time/calendar';
import { stagesOfKind, type Stage } from './stageMoves';

/** Most pressing first. */
export const risks = ['closeDatePassed', 'noNextStep', 'idle', 'slipping'] as const;
export type Risk = (typeof risks)[number];

const PUSHES_THAT_SLIP = 2;

type Watched = Pick<
  Row<'deals'>,
  'closedAt' | 'expectedClose' | 'nextStepAt' | 'stageEnteredAt' | 'lastContactAt' | 'closeDatePushes'
>;
type Moment = Pick<Reading, 'org' | 'now'>;

/** A deal is idle from its last move or its last contact, whichever came later. */
const idleSince = ({ stageEnteredAt, lastContactAt }: Watched) =>
  lastContactAt && lastContactAt > stageEnteredAt ? lastContactAt : stageEnteredAt;

export const idleSinceSql = sql<string>`(case when deals."lastContactAt" > deals."stageEnteredAt"
  then deals."lastContactAt" else deals."stageEnteredAt" end)`;

export const daysIdle = (deal: Watched, now: Date) =>
  Math.max(0, Math.floor((now.getTime() - Date.parse(idleSince(deal))) / DAY_MS));

/** A deal idle since this instant, or longer, has spent a whole day more than its stage allows. */
const idleLimit = (idleDays: number, now: Date) => new Date(now.getTime() - (idleDays + 1) * DAY_MS).toISOString();

/** Judges many deals at one moment, working out the organisation's date once. */
export function riskJudge({ org, now }: Moment) {
  const today = dateIn(now, org.timeZone);
  return (deal: Watched, { idleDays }: Pick<Stage, 'idleDays'>): Risk[] => {
    if (deal.closedAt) return [];
    const holds = {
      closeDatePassed: deal.expectedClose < today,
      noNextStep: deal.nextStepAt === null,
      idle: idleDays !== null && idleSince(deal) <= idleLimit(idleDays, now),
      slipping: deal.closeDatePushes >= PUSHES_THAT_SLIP,
    };
    return risks.filter((risk) => holds[risk]);
  };
}

export const risksOf = (deal: Watched, stage: Pick<Stage, 'idleDays'>, moment: Moment) =>
  riskJudge(moment)(deal, stage);

/** The same test in SQL, on the table `deals`: for any risk, or for the one given. */
export function isAtRisk(reading: Reading, only?: Risk) {
  const idleInStage = stagesOfKind(reading, 'open').flatMap(({ id, idleDays }) =>
    idleDays === null ? [] : sql`(deals."stageId" = ${id} and ${idleSinceSql} <= ${idleLimit(idleDays, reading.now)})`,
  );
  const holds = {
    closeDatePassed: sql`deals."expectedClose" < ${dateIn(reading.now, reading.org.timeZone)}`,
    noNextStep: sql`deals."nextStepAt" is null`,
    idle: sql.join([sql`1 = 0`, ...idleInStage], sql` or `),
    slipping: sql`deals."closeDatePushes" >= ${sql.lit(PUSHES_THAT_SLIP)}`,
  };
  const tests = only ? [holds[only]] : Object.values(holds);
  return sql<SqlBool>`(deals."closedAt" is null and (${sql.join(tests, sql` or `)}))`;
}
