import { recordName } from '@sales-crm/core/database/names';
import { listPickable, type PickableTable } from '@sales-crm/core/search/pickable';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../../i18n/i18n';
import { usePagedQuery, useRecord } from '../../../store/hooks';
import { RowCard } from '../Card';
import { NoMatches } from '../EmptyState';
import { Icon } from '../Icon';
import { PagedList } from '../PagedList';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { FieldFrame, pillClass, type FieldProps } from './FieldFrame';

interface PickerProps {
  title: string;
  table: PickableTable;
  onPick(id: string): unknown;
  onClose(): void;
}

/** Searches the team's records of one table. It closes as one is picked. */
export function RecordPicker({ title, table, onPick, onClose }: PickerProps) {
  const [search, setSearch] = useState('');
  const list = usePagedQuery(listPickable, { table, search });
  return (
    <Sheet title={title} scrolls={false} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchBox hint={t('common.search')} onSearch={setSearch} />
      </View>
      <PagedList
        list={list}
        empty={<NoMatches />}
        renderRow={({ id, name, detail }) => (
          <RowCard title={name} subtitle={detail} onPress={() => (onClose(), onPick(id))} />
        )}
      />
    </Sheet>
  );
}

/** Holds the id of a lead, customer, deal or case. */
export function RecordField({ name, table, ...frame }: FieldProps & { table: PickableTable }) {
  const { field, fieldState } = useController({ name });
  const record = useRecord(table, field.value as string | null);
  const [isOpen, setOpen] = useState(false);
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Tap
        aria-label={frame.label}
        onPress={() => setOpen(true)}
        className={`flex-row items-center gap-2 px-4 py-2 ${pillClass(fieldState.error?.message)}`}
      >
        <Text tone={record ? 'ink' : 'quiet'} className="flex-1">
          {record ? recordName(table, record) : t('common.choose')}
        </Text>
        <Icon name="chevron-down" color="quiet" />
      </Tap>
      {isOpen && (
        <RecordPicker title={frame.label} table={table} onPick={field.onChange} onClose={() => setOpen(false)} />
      )}
    </FieldFrame>
  );
}
