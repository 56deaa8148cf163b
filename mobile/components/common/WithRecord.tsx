import type { Row, TableName } from '@sales-crm/core/database/tables';
import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { useRecord } from '../../store/hooks';
import { ListSkeleton } from '../skeletons/ListSkeleton';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

interface Props<T extends TableName, Id> {
  table: T;
  id: Id;
  children(record: Id extends string ? Row<T> : undefined): ReactNode;
}

/** Loads a screen's record, standing in for the screen until it is there. With no id, as on a new record's form, it passes none. */
export function WithRecord<T extends TableName, Id extends string | undefined>({ table, id, children }: Props<T, Id>) {
  const record = useRecord(table, id);
  if (!id || record) return children(record as never);
  return (
    <Page title={t(record === null ? 'common.appName' : 'common.loading')} scrolls={false}>
      {record === null ? (
        <EmptyState icon="help-circle" title={t('common.missing')} hint={t('common.missingHint')} />
      ) : (
        <ListSkeleton />
      )}
    </Page>
  );
}
