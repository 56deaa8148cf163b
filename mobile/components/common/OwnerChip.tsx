import { useMemo } from 'react';
import { t } from '../../i18n/i18n';
import { useFilters } from '../../store/filters';
import { useViewer } from '../../store/hooks';
import { MenuChip } from './Chips';
import { named } from './options';

/** Like `useFilters`, for a list with an `OwnerChip`. A remembered owner who has since left the team is ignored. */
export function useOwnedFilters<Values extends { ownerId: string | null }>(list: string, defaults: Values) {
  const { team } = useViewer();
  const [chosen, change] = useFilters(list, defaults);
  const hasLeft = chosen.ownerId !== null && (team.size < 2 || !team.has(chosen.ownerId));
  return [useMemo(() => (hasLeft ? { ...chosen, ownerId: null } : chosen), [chosen, hasLeft]), change] as const;
}

interface Props {
  label?: string;
  value: string | null;
  onChange(filters: { ownerId: string | null }): void;
}

/** Narrows a list to one member of the team. Nothing is drawn for a team of one. */
export function OwnerChip({ label = t('common.owner'), value, onChange }: Props) {
  const { user, users, team } = useViewer();
  if (team.size < 2) return null;
  const options = [
    { value: null, label: t('team.wholeTeam') },
    { value: user.id, label: t('team.mine') },
    ...[...users.values()].filter(({ id }) => id !== user.id && team.has(id)).map(named),
  ];
  return <MenuChip label={label} options={options} value={value} onChange={(ownerId) => onChange({ ownerId })} />;
}
