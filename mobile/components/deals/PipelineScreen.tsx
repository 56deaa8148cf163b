import { useNavigation } from '@react-navigation/native';
import { summarisePipeline } from '@sales-crm/core/deals/queries';
import { peopleIn } from '@sales-crm/core/reports/lens';
import { formatAmount } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { Segments } from '../common/Chips';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { SearchBox } from '../common/SearchBox';
import { TabPage } from '../common/TabPage';
import { ForecastView } from '../oversight/ForecastView';
import { useLens } from '../oversight/LensChips';
import { TeamView } from '../oversight/TeamView';
import { useRecordsOf } from '../reports/figures';
import { DealBoard } from './board/DealBoard';
import { DealList } from './DealList';
import { PipelineFilters } from './PipelineFilters';
import { usePipelineFilter, type PipelineFilter } from './usePipelineFilter';

const segments = (['board', 'team', 'forecast'] as const).map((value) => ({
  value,
  label: t(`deals.segments.${value}`),
}));

function Deals({ pipeline, isBoardEmpty }: { pipeline: PipelineFilter; isBoardEmpty: boolean }) {
  const navigation = useNavigation();
  const { view, filter, isNarrowed } = pipeline;
  const add = () => navigation.navigate('DealForm');
  const addButton = <AddButton label={t('deals.newTitle')} onPress={add} />;
  const invitation = (
    <EmptyState icon="trending-up" title={t('deals.empty')} hint={t('deals.emptyHint')}>
      <Button label={t('deals.add')} onPress={add} />
    </EmptyState>
  );
  if (view.isList) {
    const empty = isNarrowed || view.status !== 'open' ? <NoMatches /> : invitation;
    return (
      <>
        <DealList filter={{ ...filter, status: view.status }} empty={empty} />
        {addButton}
      </>
    );
  }
  if (!isBoardEmpty) return <DealBoard filter={filter}>{addButton}</DealBoard>;
  return (
    <>
      {isNarrowed ? <NoMatches /> : invitation}
      {addButton}
    </>
  );
}

export function PipelineScreen() {
  const viewer = useViewer();
  const { user, org } = viewer;
  const [lens] = useLens();
  const records = useRecordsOf(lens);
  const pipeline = usePipelineFilter();
  const { view, setView, setSearch, filter } = pipeline;
  const leadsTeam = user.role !== 'rep';
  const segment = leadsTeam ? view.segment : 'board';
  // Team and Forecast do not show the board's filters, so their header follows their own choice of people.
  const reviewed = lens.scope === 'team' ? {} : { ownerIds: peopleIn(viewer, lens.scope) };
  const summary = useQuery(summarisePipeline, segment === 'board' ? filter : reviewed);
  return (
    <TabPage
      wide={segment === 'board'}
      title={
        summary ? t('deals.openTotal', { amount: formatAmount(summary.total, org.currency) }) : t('deals.pipeline')
      }
      subtitle={summary ? t('deals.weightedTotal', { amount: formatAmount(summary.weighted, org.currency) }) : ' '}
      titleLink={segment === 'board' ? undefined : { label: t('reports.figures.open'), onPress: records('open') }}
      control={
        leadsTeam ? (
          <Segments
            options={segments}
            value={segment}
            onChange={(chosen) => chosen !== segment && (setView({ segment: chosen }), setSearch(''))}
          />
        ) : (
          <SearchBox hint={t('deals.searchHint')} onSearch={setSearch} />
        )
      }
    >
      {segment === 'team' && <TeamView />}
      {segment === 'forecast' && <ForecastView />}
      {segment === 'board' && (
        <>
          <PipelineFilters {...pipeline} />
          <Deals pipeline={pipeline} isBoardEmpty={summary?.columns.every(({ count }) => count === 0) ?? false} />
        </>
      )}
    </TabPage>
  );
}
