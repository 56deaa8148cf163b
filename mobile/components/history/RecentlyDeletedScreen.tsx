import {
  listDeleted,
  restorableTables,
  type DeletedRecord,
  type RestorableTable,
} from '@sales-crm/core/history/deleted';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { restore } from '../../store/edits';
import { usePagedQuery } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ChipRow, ChoiceChips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { all } from '../common/options';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';

const kinds = [all, ...restorableTables.map((value) => ({ value, label: t(`customers.bin.kinds.${value}`) }))];

function DeletedRow({ record: { id, table, customer, deletedAt, ...record } }: { record: DeletedRecord }) {
  const kind = t(`customers.bin.kind.${table}`);
  const name = record.name ?? kind;
  async function bringBack() {
    await restore(table, [id]);
    showDone(t('customers.bin.restored'));
  }
  return (
    <Card className="flex-row items-center">
      <View className="flex-1">
        <Text strong>{name}</Text>
        <Text size="small" tone="quiet">
          {dotted(kind, customer, formatDayAndTime(deletedAt))}
        </Text>
      </View>
      <Button
        label={t('common.restore')}
        aria-label={t('customers.bin.restoreName', { name })}
        kind="outline"
        onPress={bringBack}
      />
    </Card>
  );
}

export function RecentlyDeletedScreen() {
  const [table, setTable] = useState<RestorableTable | null>(null);
  const list = usePagedQuery(listDeleted, { table });
  return (
    <Page title={t('customers.bin.title')} scrolls={false}>
      <ChipRow>
        <ChoiceChips options={kinds} value={table} onChange={setTable} />
      </ChipRow>
      <PagedList
        list={list}
        empty={<EmptyState icon="trash-2" title={t('customers.bin.empty')} hint={t('customers.bin.emptyHint')} />}
        renderRow={(record) => <DeletedRow record={record} />}
      />
    </Page>
  );
}
