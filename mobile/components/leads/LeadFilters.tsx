import { leadFlags, leadSorts, type LeadFilter } from '@sales-crm/core/leads/queries';
import { t } from '../../i18n/i18n';
import { Chip, ChipRow, ChoiceChips, MenuChip } from '../common/Chips';
import { all } from '../common/options';
import { OwnerChip } from '../common/OwnerChip';
import { sourceOptions, statusOptions } from './options';

export type Filters = Required<Omit<LeadFilter, 'search'>>;

const statuses = [{ value: 'open' as const, label: t('leads.open') }, ...statusOptions, all];
const sources = [{ value: null, label: t('leads.anySource') }, ...sourceOptions];
const sorts = leadSorts.map((value) => ({ value, label: t(`leads.sorts.${value}`) }));
const flags = [
  { value: null, label: t('leads.anyFlag') },
  ...leadFlags.map((value) => ({ value, label: t(`leads.flags.${value}`) })),
];

interface Props {
  filters: Filters;
  onChange(filters: Partial<Filters>): void;
  onSelect(): void;
}

export function LeadFilters({ filters, onChange, onSelect }: Props) {
  return (
    <>
      <ChipRow>
        <ChoiceChips options={statuses} value={filters.status} onChange={(status) => onChange({ status })} />
      </ChipRow>
      <ChipRow>
        <Chip label={t('common.selection.start')} onPress={onSelect} />
        <MenuChip
          label={t('leads.sort')}
          options={sorts}
          value={filters.sort}
          onChange={(sort) => onChange({ sort })}
        />
        <OwnerChip value={filters.ownerId} onChange={onChange} />
        <MenuChip
          label={t('leads.source')}
          options={sources}
          value={filters.source}
          onChange={(source) => onChange({ source })}
        />
        <MenuChip
          label={t('leads.attention')}
          options={flags}
          value={filters.flag}
          onChange={(flag) => onChange({ flag })}
        />
      </ChipRow>
    </>
  );
}
