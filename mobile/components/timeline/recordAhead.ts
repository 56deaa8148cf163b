import { summariseCustomer } from '@sales-crm/core/accounts/summary';
import { findNextStep } from '@sales-crm/core/activities/queries';
import { relatedTables } from '@sales-crm/core/activities/schema';
import { findReach } from '@sales-crm/core/contact/reach';
import { findRecord } from '@sales-crm/core/database/reading';
import { listTimeline } from '@sales-crm/core/history/timeline';
import type { TimelineSubject } from '@sales-crm/core/history/timelineSources';
import { useEffect } from 'react';
import { readAhead, readPageAhead } from '../../store/readAhead';

type RecordType = TimelineSubject['relatedType'];

/** Reads a record and the parts of its page. A row does so when it is touched, and they are there when the finger lifts. */
export function readRecordAhead(relatedType: RecordType, id: string) {
  const record = { table: relatedTables[relatedType], id };
  readPageAhead(listTimeline, { relatedType, relatedId: id, kind: null, search: '' });
  if (relatedType === 'account') readAhead(summariseCustomer, { accountId: id });
  readAhead(findReach, record);
  readAhead(findNextStep, { relatedType, relatedId: id });
  // Last, since its answer draws the page, which is then drawn once and whole.
  readAhead(findRecord, record);
}

export const useRecordAhead = (relatedType: RecordType, id: string) =>
  useEffect(() => readRecordAhead(relatedType, id), [relatedType, id]);
