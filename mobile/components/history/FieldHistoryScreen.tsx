import type { CustomisableTable } from '@sales-crm/core/customFields/schema';
import { recordName } from '@sales-crm/core/database/names';
import { changedFieldsOf, listFieldHistory } from '@sales-crm/core/history/fieldHistory';
import { useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { dotted, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery, useViewer } from '../../store/hooks';
import { ChipRow, MenuChip } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { Pill } from '../common/Pill';
import { TimelineEntry } from '../common/TimelineEntry';
import { WithRecord } from '../common/WithRecord';
import { useFieldText } from './useFieldText';

function FieldHistory({ table, id, name }: { table: CustomisableTable; id: string; name: string }) {
  const { users } = useViewer();
  const [chosen, setChosen] = useState<string | null>(null);
  const list = usePagedQuery(listFieldHistory, { table, id, field: chosen });
  const fields = useQuery(changedFieldsOf, { id }) ?? [];
  const { labelOf, textOf } = useFieldText(table);
  const all = { value: null, label: t('timeline.history.allFields') };
  return (
    <Page title={t('timeline.history.title')} subtitle={name} scrolls={false}>
      {fields.length > 1 && (
        <ChipRow>
          <MenuChip
            label={all.label}
            options={[all, ...fields.map((value) => ({ value, label: labelOf(value) }))]}
            value={chosen}
            onChange={setChosen}
          />
        </ChipRow>
      )}
      <PagedList
        joined
        list={list}
        empty={<EmptyState icon="clock" title={t('timeline.history.empty')} hint={t('timeline.history.emptyHint')} />}
        renderRow={({ field, from, to, lost, fromDuplicate, at, userId }, index) => (
          <TimelineEntry
            icon={lost ? 'git-branch' : 'edit-2'}
            title={labelOf(field)}
            body={
              lost
                ? t('timeline.history.lostBody', { value: textOf(field, to) })
                : t('timeline.moved', { from: textOf(field, from), to: textOf(field, to) })
            }
            caption={dotted(
              formatDayAndTime(at),
              users.get(userId)?.name,
              fromDuplicate && t('timeline.history.onDuplicate'),
            )}
            badge={lost && <Pill label={t('timeline.history.lost')} tone="amber" />}
            isLast={index + 1 === list.rows?.length}
          />
        )}
      />
    </Page>
  );
}

export const FieldHistoryScreen = ({ route: { params } }: ScreenProps<'FieldHistory'>) => (
  <WithRecord {...params}>
    {(record) => <FieldHistory {...params} name={recordName(params.table, record)} />}
  </WithRecord>
);
