import type { RestorableTable } from '@sales-crm/core/history/deleted';
import { t } from '../../i18n/i18n';
import { restore } from '../../store/edits';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';

interface Props {
  table: RestorableTable;
  id: string;
  name: string;
  notice: string;
  mayRestore: boolean;
}

/** Stands in for the page of a deleted record, which a link or the back button can still reach. */
export const DeletedPage = ({ table, id, name, notice, mayRestore }: Props) => (
  <Page title={name} recordId={id}>
    <EmptyState icon="trash-2" title={notice}>
      {mayRestore && <Button label={t('common.restore')} onPress={() => restore(table, [id])} />}
    </EmptyState>
  </Page>
);
