import { exportLists, type ExportList } from '@sales-crm/core/transfer/contract';
import { useState } from 'react';
import { t } from '../../i18n/i18n';
import { exportList } from '../../store/transfer';
import { MenuRow } from '../common/Card';
import { Segments } from '../common/Chips';
import { Page } from '../common/Page';
import { Text } from '../common/Text';
import { ImportMenu } from './ImportMenu';
import { Working } from './Notices';

const views = (['import', 'export'] as const).map((value) => ({ value, label: t(`transfer.${value}`) }));

function ExportMenu() {
  const [running, setRunning] = useState(0);
  async function download(list: ExportList) {
    setRunning((count) => count + 1);
    await exportList(list, t(`transfer.lists.${list}`)).finally(() => setRunning((count) => count - 1));
  }
  return (
    <>
      <Text size="small" tone="quiet">
        {t('transfer.exportHint')}
      </Text>
      {exportLists.map((list) => (
        <MenuRow key={list} icon="download" label={t(`transfer.exportList.${list}`)} onPress={() => download(list)} />
      ))}
      {running > 0 && <Working label={t('transfer.preparing')} />}
    </>
  );
}

export function ImportExportScreen() {
  const [view, setView] = useState<'import' | 'export'>('import');
  return (
    <Page title={t('transfer.title')}>
      <Segments options={views} value={view} onChange={setView} />
      {view === 'import' ? <ImportMenu /> : <ExportMenu />}
    </Page>
  );
}
