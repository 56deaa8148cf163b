import { useNavigation } from '@react-navigation/native';
import { importKinds, type ImportKind } from '@sales-crm/core/transfer/contract';
import { useState } from 'react';
import { pickSpreadsheet } from '../../device/spreadsheets';
import { transfer } from '../../i18n/en/transfer';
import { dotted, formatDay } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { reasonOf } from '../../store/toasts';
import { needsEncoding, recentImports, uploadImport, type PickedFile } from '../../store/transfer';
import { Button } from '../common/Button';
import { MenuRow, RowCard } from '../common/Card';
import { Pill } from '../common/Pill';
import { ActionSheet } from '../common/Sheet';
import { Heading, Text } from '../common/Text';
import { Problem, Working } from './Notices';
import { useAnswer } from './useAnswer';

const ICONS = { leads: 'user-plus', accounts: 'briefcase', deals: 'columns', products: 'package' } as const;
const TONES = { uploaded: 'grey', running: 'amber', done: 'green', removing: 'amber', removed: 'grey' } as const;
const encodings = Object.keys(transfer.encodings) as (keyof typeof transfer.encodings)[];

interface Upload {
  kind: ImportKind;
  file: PickedFile;
  error?: unknown;
}

function RecentImports() {
  const navigation = useNavigation();
  const { answer: imports, problem, retry } = useAnswer(recentImports);
  if (problem) return <Problem title={problem} onRetry={retry} />;
  if (!imports?.length) return null;
  return (
    <>
      <Heading>{t('transfer.recent')}</Heading>
      {imports.map(({ id, kind, fileName, createdAt, total, status }) => (
        <RowCard
          key={id}
          title={fileName || t(`transfer.lists.${kind}`)}
          subtitle={dotted(t(`transfer.lists.${kind}`), t('transfer.rows', { count: total }), formatDay(createdAt))}
          badge={<Pill label={t(`transfer.statuses.${status}`)} tone={TONES[status]} />}
          onPress={() => navigation.navigate('Import', { id })}
        />
      ))}
    </>
  );
}

export function ImportMenu() {
  const navigation = useNavigation();
  const { user } = useViewer();
  const [upload, setUpload] = useState<Upload | null>(null);
  const [isAskingEncoding, setAskingEncoding] = useState(false);

  async function send({ kind, file }: Upload, encoding?: string) {
    setUpload({ kind, file });
    try {
      const { id } = await uploadImport(kind, file, encoding);
      setUpload(null);
      navigation.navigate('Import', { id });
    } catch (error) {
      setUpload({ kind, file, error });
    }
  }

  async function choose(kind: ImportKind) {
    const file = await pickSpreadsheet();
    if (file) await send({ kind, file });
  }

  if (upload && !upload.error) return <Working label={t('transfer.reading', { name: upload.file.name })} />;
  return (
    <>
      {upload && (
        <Problem title={t('transfer.notRead', { name: upload.file.name })}>
          <Text size="small">{reasonOf(upload.error)}</Text>
          {needsEncoding(upload.error) && (
            <Button label={t('transfer.chooseEncoding')} kind="outline" onPress={() => setAskingEncoding(true)} />
          )}
        </Problem>
      )}
      <Text size="small" tone="quiet">
        {t('transfer.importHint')}
      </Text>
      {importKinds
        .filter((kind) => kind !== 'products' || user.role === 'admin')
        .map((kind) => (
          <MenuRow
            key={kind}
            icon={ICONS[kind]}
            label={t(`transfer.importList.${kind}`)}
            detail={t(`transfer.needs.${kind}`)}
            onPress={() => choose(kind)}
          />
        ))}
      {!upload && <RecentImports />}
      {upload && isAskingEncoding && (
        <ActionSheet
          title={t('transfer.encodingTitle')}
          actions={encodings.map((name) => ({
            label: t(`transfer.encodings.${name}`),
            onPress: () => send(upload, name),
          }))}
          onClose={() => setAskingEncoding(false)}
        />
      )}
    </>
  );
}
