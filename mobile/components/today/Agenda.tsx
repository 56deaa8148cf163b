import { useNavigation } from '@react-navigation/native';
import { findBacklog, listAgenda, type AgendaItem } from '@sales-crm/core/activities/queries';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { daysFromToday, formatDay, formatWeekday } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery } from '../../store/hooks';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { Heading, Text } from '../common/Text';
import { useNow } from '../tasks/useNow';
import { AgendaRow } from './AgendaRow';

/** A longer backlog is folded, so that it cannot bury today. */
const OVERDUE_SHOWN = 5;

/** Days from today, with all that is overdue as one day and what has no date as the last. */
const dayOf = ({ dueAt }: AgendaItem) => (dueAt ? Math.max(daysFromToday(dueAt), -1) : Infinity);

function DayHeading({ item, dayBefore }: { item: AgendaItem; dayBefore: number }) {
  const day = dayOf(item);
  if (day === dayBefore) return null;
  if (day < 0) return <Heading tone="red">{t('tasks.overdue')}</Heading>;
  return (
    <>
      {day > 0 && dayBefore < 0 && (
        <>
          <Heading>{t('common.today')}</Heading>
          <Text tone="quiet">{t('today.clear')}</Text>
        </>
      )}
      <Heading>{item.dueAt ? (day < 2 ? formatDay : formatWeekday)(item.dueAt) : t('tasks.noDate')}</Heading>
    </>
  );
}

/** The user's open tasks and meetings: the overdue, today's, then the days ahead. */
export function Agenda({ header }: { header: ReactElement }) {
  const navigation = useNavigation();
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const backlog = useQuery(findBacklog, { before: startOfDay(now).toISOString(), keep: OVERDUE_SHOWN });
  const folded = showsAll ? 0 : (backlog?.earlier ?? 0);
  const list = usePagedQuery(listAgenda, { from: (folded > 0 && backlog?.from) || null });
  return (
    <PagedList
      list={backlog ? list : { ...list, rows: undefined }}
      header={header}
      empty={
        <EmptyState icon="sun" title={t('today.clear')} hint={t('today.clearHint')}>
          <Button label={t('today.plan')} onPress={() => navigation.navigate('TaskForm')} />
        </EmptyState>
      }
      renderRow={(item, index) => {
        const previous = list.rows?.[index - 1];
        return (
          <View className="gap-2">
            <DayHeading item={item} dayBefore={previous ? dayOf(previous) : -Infinity} />
            {index === 0 && folded > 0 && (
              <Button kind="link" label={t('today.showEarlier', { count: folded })} onPress={() => setShowsAll(true)} />
            )}
            <AgendaRow item={item} now={now} />
          </View>
        );
      }}
    />
  );
}
