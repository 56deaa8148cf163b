import { customerFacets, customerSorts, quietPeriods } from '@sales-crm/core/accounts/queries';
import type { Point } from '@sales-crm/core/location/schema';
import { currentPosition } from '../../device/position';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { Chip, ChipRow, MenuChip } from '../common/Chips';
import { all } from '../common/options';
import { OwnerChip } from '../common/OwnerChip';

export const defaultCustomerView = {
  sort: 'name' as (typeof customerSorts)[number],
  /** Where the user stood when she last chose "Nearest". */
  origin: null as Point | null,
  ownerId: null as string | null,
  industry: null as string | null,
  tag: null as string | null,
  quietDays: null as number | null,
};

type CustomerView = typeof defaultCustomerView;

const sortOptions = customerSorts.map((value) => ({ value, label: t(`customers.sorts.${value}`) }));
const quietOptions = [
  { value: null, label: t('customers.anyTime') },
  ...quietPeriods.map((count) => ({ value: count, label: t('customers.quietFor', { count }) })),
];

interface FacetProps {
  label: string;
  inUse: string[] | undefined;
  value: string | null;
  onChange(value: string | null): void;
}

function FacetChip({ inUse = [], ...chip }: FacetProps) {
  // A remembered choice stays on offer after its last use has gone, or it could not be cleared.
  const values = [...new Set([...inUse, ...(chip.value ? [chip.value] : [])])];
  const options = [all, ...values.map((value) => ({ value, label: value }))];
  return values.length > 0 && <MenuChip {...chip} options={options} />;
}

interface Props {
  view: CustomerView;
  /** Finding the industries and tags reads every customer, so it waits for the list's first page. */
  isListShown: boolean;
  onChange(view: Partial<CustomerView>): void;
  onSelect: (() => void) | undefined;
}

export function CustomerChips({ view, isListShown, onChange, onSelect }: Props) {
  const facets = useQuery(customerFacets, isListShown ? {} : null);
  async function sortBy(sort: CustomerView['sort']) {
    const here = sort === 'distance' ? await currentPosition() : null;
    onChange({ sort, origin: here && { lat: here.lat, lng: here.lng } });
  }
  return (
    <ChipRow>
      {onSelect && <Chip label={t('common.selection.start')} onPress={onSelect} />}
      <MenuChip label={t('customers.sort')} options={sortOptions} value={view.sort} onChange={sortBy} />
      <OwnerChip value={view.ownerId} onChange={onChange} />
      <MenuChip
        label={t('customers.quiet')}
        options={quietOptions}
        value={view.quietDays}
        onChange={(quietDays) => onChange({ quietDays })}
      />
      <FacetChip
        label={t('customers.fields.industry')}
        inUse={facets?.industries}
        value={view.industry}
        onChange={(industry) => onChange({ industry })}
      />
      <FacetChip
        label={t('customers.tag')}
        inUse={facets?.tags}
        value={view.tag}
        onChange={(tag) => onChange({ tag })}
      />
    </ChipRow>
  );
}
