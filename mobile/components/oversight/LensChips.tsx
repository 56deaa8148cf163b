import { mayUseScope, teamScope, userScope, type Lens } from '@sales-crm/core/reports/lens';
import { activeTeam } from '@sales-crm/core/team/directory';
import { useMemo } from 'react';
import { t } from '../../i18n/i18n';
import { useFilters } from '../../store/filters';
import { useViewer } from '../../store/hooks';
import { ChipRow, MenuChip } from '../common/Chips';
import { PeriodChips } from '../reports/PeriodChips';

const DEFAULTS: Lens = { period: 'month', scope: 'team' };

/** The period and people that all of a manager's views share. A scope that is no longer hers gives way to the widest that is. */
export function useLens() {
  const viewer = useViewer();
  const [{ period, scope: chosen }, setLens] = useFilters('oversight', DEFAULTS);
  const scope = [chosen, 'team'].find((each) => mayUseScope(viewer, each)) ?? 'self';
  return [useMemo<Lens>(() => ({ period, scope }), [period, scope]), setLens] as const;
}

export function LensChips() {
  const viewer = useViewer();
  const [{ period, scope }, setLens] = useLens();
  const others = activeTeam(viewer).filter(({ id }) => id !== viewer.user.id);
  const leaders = others.filter(({ id }) => others.some(({ managerId }) => managerId === id));
  const options = [
    { value: 'team', label: t('oversight.scopes.team') },
    { value: 'self', label: t('oversight.scopes.self') },
    ...leaders.map(({ id, name }) => ({ value: teamScope(id), label: t('oversight.scopes.teamOf', { name }) })),
    ...others.map(({ id, name }) => ({ value: userScope(id), label: name })),
  ];
  return (
    <ChipRow>
      {viewer.user.role !== 'rep' && (
        <MenuChip
          label={t('oversight.scopes.team')}
          options={options}
          value={scope}
          onChange={(value) => setLens({ scope: value })}
        />
      )}
      <PeriodChips value={period} onChange={(value) => setLens({ period: value })} />
    </ChipRow>
  );
}
