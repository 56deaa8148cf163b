import { summariseCustomer } from '@sales-crm/core/accounts/summary';
import { findNextStep } from '@sales-crm/core/activities/queries';
import { findReach } from '@sales-crm/core/contact/reach';
import { listTimeline } from '@sales-crm/core/history/timeline';
import type { TimelineSubject } from '@sales-crm/core/history/timelineSources';
import { useEffect } from 'react';
import { readAhead, readPageAhead } from '../../store/readAhead';

/** Reads the parts of a record's page along with the record, so that the page is drawn once and whole. */
export function useRecordAhead(relatedType: TimelineSubject['relatedType'], id: string) {
  useEffect(() => {
    readAhead(findReach, { table: `${relatedType}s` as const, id });
    readAhead(findNextStep, { relatedType, relatedId: id });
    readPageAhead(listTimeline, { relatedType, relatedId: id, kind: null, search: '' });
    if (relatedType === 'account') readAhead(summariseCustomer, { accountId: id });
  }, [relatedType, id]);
}
