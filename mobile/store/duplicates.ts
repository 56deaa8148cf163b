import type { Candidate } from '@sales-crm/core/leads/duplicates';
import { useEffect, useState } from 'react';
import { currentWorkspace } from './workspace';

const TYPING_PAUSE_MS = 400;

/** The colleagues outside the user's team who have a match. Empty while there is no signal. */
export function useDuplicateOwners({ company, email, phone }: Candidate) {
  const asked = JSON.stringify({ company, email, phone });
  const [answer, setAnswer] = useState({ asked: '', owners: [] as string[] });
  useEffect(() => {
    if (!company && !email && !phone) return;
    const asking = new AbortController();
    const timer = setTimeout(async () => {
      try {
        const { owners } = await currentWorkspace().api.request<{ owners: string[] }>({
          method: 'POST',
          url: '/duplicates',
          data: { company, email, phone },
          signal: asking.signal,
        });
        setAnswer({ asked, owners });
      } catch {
        // The warning is advice, so without an answer the form goes on with what the phone knows.
      }
    }, TYPING_PAUSE_MS);
    return () => (clearTimeout(timer), asking.abort());
  }, [asked, company, email, phone]);
  return answer.asked === asked ? answer.owners : [];
}
