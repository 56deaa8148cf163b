import { recordName } from '@sales-crm/core/database/names';
import type { Row } from '@sales-crm/core/database/tables';
import { conflictingFields, valueOf, type MergeTable } from '@sales-crm/core/merge/fields';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useRecord, useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { Button } from '../common/Button';
import { confirm } from '../common/Dialog';
import { ChoiceTick } from '../common/Icon';
import { Page, useGoBack } from '../common/Page';
import { Tap } from '../common/Tap';
import { Heading, Text } from '../common/Text';
import { WithRecord } from '../common/WithRecord';
import { useFieldText } from '../history/useFieldText';
import { formatCoordinates, pointOf } from '../location/coordinates';
import { ChooseDuplicate } from './ChooseDuplicate';

function Side({ role, name, owner }: { role: string; name: string; owner: string | undefined }) {
  return (
    <View className="flex-1 rounded-2xl bg-tray p-3">
      <Text size="caption" strong tone="brand">
        {role}
      </Text>
      <Text strong>{name}</Text>
      <Text size="small" tone="quiet">
        {owner}
      </Text>
    </View>
  );
}

function Value({
  label,
  value,
  isChosen,
  onPress,
}: {
  label: string;
  value: string;
  isChosen: boolean;
  onPress(): void;
}) {
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={t('customers.merge.option', { label, value })}
      onPress={onPress}
      className={`min-h-12 min-w-[48%] max-w-full grow flex-row items-center gap-2 rounded-2xl border p-3 ${isChosen ? 'border-brand bg-tint' : 'border-line'}`}
    >
      <ChoiceTick isChosen={isChosen} size={16} />
      <Text size="small" className="min-w-0 shrink">
        {value}
      </Text>
    </Tap>
  );
}

interface Props {
  table: MergeTable;
  kept: Row<MergeTable>;
  other: Row<MergeTable>;
  onChooseAnother(): void;
}

function SideBySide({ table, kept, other, onChooseAnother }: Props) {
  const goBack = useGoBack();
  const { users } = useViewer();
  const { labelOf, textOf } = useFieldText(table);
  const [take, setTake] = useState<string[]>([]);
  const names = { kept: recordName(table, kept), other: recordName(table, other) };
  const conflicts = conflictingFields(table, kept, other);
  const shown = (row: Row<MergeTable>, field: string) =>
    (field === 'lat' && 'lat' in row && formatCoordinates(pointOf(row))) || textOf(field, valueOf(row, field));
  const choose = (field: string, takes: boolean) =>
    setTake([...take.filter((each) => each !== field), ...(takes ? [field] : [])]);
  async function merge() {
    const question = { title: t('customers.merge.confirmTitle', names), body: t('customers.merge.confirmBody') };
    if (!(await confirm({ ...question, confirmLabel: t('customers.merge.submit') }))) return;
    await save(table, { merge: { id: other.id, take } }, kept.id);
    showDone(t('customers.merge.done'));
    goBack();
  }
  return (
    <Page title={t('customers.merge.title')} footer={<Button label={t('customers.merge.submit')} onPress={merge} />}>
      <View className="flex-row gap-2">
        <Side role={t('customers.merge.stays')} name={names.kept} owner={users.get(kept.ownerId)?.name} />
        <Side role={t('customers.merge.goes')} name={names.other} owner={users.get(other.ownerId)?.name} />
      </View>
      {conflicts.length > 0 ? (
        <Heading>{t('customers.merge.pickValues')}</Heading>
      ) : (
        <Text>{t('customers.merge.noConflicts')}</Text>
      )}
      {conflicts.map((field) => {
        const label = labelOf(field === 'lat' ? 'position' : field);
        return (
          <View key={field} role="radiogroup" aria-label={label} className="gap-1">
            <Text size="small">{label}</Text>
            <View className="flex-row flex-wrap gap-2">
              <Value
                label={label}
                value={shown(kept, field)}
                isChosen={!take.includes(field)}
                onPress={() => choose(field, false)}
              />
              <Value
                label={label}
                value={shown(other, field)}
                isChosen={take.includes(field)}
                onPress={() => choose(field, true)}
              />
            </View>
          </View>
        );
      })}
      <Text size="small" tone="quiet">
        {t('customers.merge.combined')}
      </Text>
      <Button label={t('customers.merge.change')} kind="link" onPress={onChooseAnother} />
    </Page>
  );
}

export function MergeScreen({ route }: ScreenProps<'Merge'>) {
  const { table, id } = route.params;
  const [otherId, setOtherId] = useState<string | null>(null);
  const other = useRecord(table, otherId);
  return (
    <WithRecord table={table} id={id}>
      {(kept) =>
        other ? (
          <SideBySide table={table} kept={kept} other={other} onChooseAnother={() => setOtherId(null)} />
        ) : (
          <ChooseDuplicate table={table} kept={kept} onPick={setOtherId} />
        )
      }
    </WithRecord>
  );
}
