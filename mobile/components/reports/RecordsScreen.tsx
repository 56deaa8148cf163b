import { casePriorities } from '@sales-crm/core/cases/schema';
import { mayUseScope, personOf, rangeOf } from '@sales-crm/core/reports/lens';
import { mayReassign } from '@sales-crm/core/reports/reassignment';
import {
  isDated,
  listSlice,
  sliceInput,
  sliceTotal,
  tableOf,
  type Listed,
  type Slice,
} from '@sales-crm/core/reports/records';
import { steps } from '@sales-crm/core/reports/waterfall';
import type { Viewer } from '@sales-crm/core/team/directory';
import { addDaysToDate } from '@sales-crm/core/time/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { dotted, formatDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery, useViewer } from '../../store/hooks';
import { IconButton } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { CommentSheet } from '../oversight/CommentSheet';
import { selectable } from '../selection/selectable';
import { SelectionBar } from '../selection/SelectionBar';
import { useSelection } from '../selection/useSelection';
import { useMoney } from './figures';
import { ListedRow } from './ListedRow';
import { Unavailable } from './Unavailable';
import { useOpenListed } from './useOpenListed';

function titleOf({ stages }: Viewer, { figure, part }: Slice) {
  const step = figure === 'step' && steps.find((each) => each === part);
  if (step) return t(`oversight.changes.steps.${step}`);
  const priority = figure === 'openCases' && casePriorities.find((each) => each === part);
  const partName = priority
    ? t(`cases.priorities.${priority}`)
    : figure === 'lost'
      ? part
      : stages.find(({ id }) => id === part)?.name;
  return dotted(t(`reports.figures.${figure}`), partName);
}

function subtitleOf({ org, users }: Viewer, slice: Slice) {
  const name = users.get(personOf(slice.scope) ?? '')?.name;
  const isTeam = slice.scope.startsWith('team');
  const { startDate, endDate } = rangeOf({ org, now: new Date() }, slice);
  return dotted(
    isTeam ? (name ? t('oversight.scopes.teamOf', { name }) : t('oversight.scopes.team')) : name,
    isDated(slice) && `${formatDate(startDate)} – ${formatDate(addDaysToDate(endDate, -1))}`,
  );
}

function Total({ slice }: { slice: Slice }) {
  const money = useMoney();
  const total = useQuery(sliceTotal, slice);
  if (!total?.count) return null;
  const { count, amount, weighted, expected } = total;
  return (
    <View className="mx-4 mb-3 flex-row flex-wrap justify-between gap-x-3 rounded-2xl bg-panel px-4 py-3">
      <Text strong tone="brand-deep">
        {amount
          ? dotted(t('common.counts.deals', { count }), money.exact(amount))
          : t('reports.records.count', { count })}
      </Text>
      {weighted && <Text tone="brand-deep">{t('reports.records.weighted', { amount: money.exact(weighted) })}</Text>}
      {expected && <Text tone="brand-deep">{t('oversight.forecast.expected', { amount: money.exact(expected) })}</Text>}
    </View>
  );
}

function Records({ slice }: { slice: Slice }) {
  const viewer = useViewer();
  const open = useOpenListed();
  const list = usePagedQuery(listSlice, slice);
  const table = tableOf(slice);
  const [commented, setCommented] = useState<Listed | null>(null);
  const idOf = (row: Listed) => (mayReassign(viewer, row) ? row.recordId : null);
  const selection = useSelection(listSlice, slice, idOf);

  function actionFor(row: Listed) {
    if (row.table !== 'deals' || row.ownerId === viewer.user.id || !viewer.team.has(row.ownerId)) return undefined;
    return (
      <IconButton
        kind="tint"
        icon="message-circle"
        label={t('oversight.comment.open', { deal: row.title })}
        onPress={() => setCommented(row)}
      />
    );
  }

  return (
    <Page
      title={titleOf(viewer, slice)}
      subtitle={subtitleOf(viewer, slice)}
      scrolls={false}
      actions={
        !selection.ids &&
        list.rows?.some(idOf) && (
          <IconButton icon="check-square" label={t('common.selection.start')} onPress={selection.startOrStop} />
        )
      }
    >
      <PagedList
        list={list}
        header={<Total slice={slice} />}
        empty={<EmptyState icon="inbox" title={t('reports.records.empty')} hint={t('reports.records.emptyHint')} />}
        renderRow={(row) => (
          <ListedRow
            row={row}
            action={actionFor(row)}
            onPress={() => open(row)}
            {...selectable(row.recordId, row.title, {
              isSelected: selection.ids?.includes(row.recordId),
              onToggle: idOf(row) ? selection.toggle : undefined,
            })}
          />
        )}
      />
      {table !== 'activities' && <SelectionBar table={table} selection={selection} />}
      {commented && (
        <CommentSheet
          dealId={commented.recordId}
          dealTitle={commented.title}
          ownerName={viewer.users.get(commented.ownerId)?.name ?? ''}
          onClose={() => setCommented(null)}
        />
      )}
    </Page>
  );
}

/** The records behind a figure, with what they add up to. */
export function RecordsScreen({ route }: ScreenProps<'ReportRecords'>) {
  const viewer = useViewer();
  const slice = sliceInput.safeParse(route.params).data;
  return slice && mayUseScope(viewer, slice.scope) ? <Records slice={slice} /> : <Unavailable />;
}
