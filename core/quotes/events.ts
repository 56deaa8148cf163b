import type { Change } from '../changes/Change';
import { derivedId } from '../changes/ids';
import type { QuoteEventName } from './schema';

export const recordEvent = (change: Change, quoteId: string, event: QuoteEventName, reason: string | null = null) =>
  change.insert('quoteEvents', derivedId(change.itemId, quoteId, event), {
    quoteId,
    event,
    reason,
    userId: change.viewer.user.id,
    at: change.at,
  });
