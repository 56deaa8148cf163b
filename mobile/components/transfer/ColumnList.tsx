import type { ImportPreview } from '@sales-crm/core/transfer/contract';
import { useState } from 'react';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { RowCard } from '../common/Card';
import { Pill } from '../common/Pill';
import { ActionSheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Props {
  fileName: string;
  preview: ImportPreview;
  onChoose(position: number, field: string | null): void;
}

export function ColumnList({ fileName, preview: { sheet, headerRow, fields, columns }, onChoose }: Props) {
  const [open, setOpen] = useState<number | null>(null);
  const nameOf = (position: number) =>
    columns[position]?.header || t('transfer.unnamedColumn', { position: position + 1 });
  return (
    <>
      <Text size="small" tone="quiet">
        {dotted(
          fileName,
          sheet && t('transfer.sheet', { name: sheet }),
          headerRow > 1 && t('transfer.headerRow', { row: headerRow }),
          t('transfer.tapToChange'),
        )}
      </Text>
      {columns.map(({ header, example, field, spare }, position) => {
        const label = fields.find(({ value }) => value === field)?.label;
        return header || example ? (
          <RowCard
            key={position}
            title={nameOf(position)}
            subtitle={example || t('transfer.emptyColumn')}
            badge={<Pill label={label ?? t('transfer.leftOut')} tone={label ? 'green' : 'grey'} />}
            onPress={() => setOpen(position)}
          >
            {spare && (
              <Text size="caption" tone="quiet">
                {t('transfer.spare')}
              </Text>
            )}
          </RowCard>
        ) : null;
      })}
      {open !== null && (
        <ActionSheet
          title={t('transfer.columnTitle', { header: nameOf(open) })}
          actions={[{ value: null, label: t('transfer.leaveOut') }, ...fields].map(({ value, label }) => ({
            label,
            checked: value === columns[open]?.field,
            onPress: () => onChoose(open, value),
          }))}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
