import type { Row } from '@sales-crm/core/database/tables';
import { standingOf } from '@sales-crm/core/quotes/lifeCycle';
import { eventsOf } from '@sales-crm/core/quotes/queries';
import type { QuoteEventName } from '@sales-crm/core/quotes/schema';
import { View } from 'react-native';
import { dotted, formatDate, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { quoteDate } from '../../store/quoteSteps';
import type { IconName } from '../common/Icon';
import { Heading } from '../common/Text';
import { TimelineEntry } from '../common/TimelineEntry';

const ICONS: Record<QuoteEventName, IconName> = {
  created: 'file-plus',
  submitted: 'user-check',
  recalled: 'corner-up-left',
  approved: 'check',
  not_approved: 'x',
  sent: 'send',
  confirmed: 'check-circle',
  accepted: 'thumbs-up',
  declined: 'thumbs-down',
  ordered: 'shopping-cart',
  superseded: 'edit-3',
  cancelled: 'slash',
};

/** Who did what, oldest first. */
export function QuoteHistory({ quote }: { quote: Row<'quotes'> }) {
  const { org, users } = useViewer();
  const events = useQuery(eventsOf, { quoteId: quote.id }) ?? [];
  const expiredAfter = standingOf(quote, quoteDate(org)) === 'expired' ? quote.validUntil : null;
  return (
    <>
      <Heading>{t('quotes.history')}</Heading>
      <View>
        {events.map(({ id, event, reason, userId, at }, index) => (
          <TimelineEntry
            key={id}
            icon={ICONS[event]}
            title={t(`quotes.events.${event}`)}
            body={reason}
            caption={dotted(users.get(userId)?.name, formatDayAndTime(at))}
            isLast={index === events.length - 1 && !expiredAfter}
          />
        ))}
        {expiredAfter && (
          <TimelineEntry
            icon="clock"
            title={t('quotes.standings.expired')}
            caption={t('quotes.expiredAfter', { date: formatDate(expiredAfter) })}
            isLast
          />
        )}
      </View>
    </>
  );
}
