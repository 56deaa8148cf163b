import { useNavigation } from '@react-navigation/native';
import { callLink } from '@sales-crm/core/contact/links';
import { userScope, type Lens } from '@sales-crm/core/reports/lens';
import { listSlice } from '@sales-crm/core/reports/records';
import { teamReview } from '@sales-crm/core/reports/team';
import type { User } from '@sales-crm/core/team/directory';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { openLink } from '../../device/links';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery, useViewer } from '../../store/hooks';
import { usePresence } from '../../store/presence';
import { showProblem } from '../../store/toasts';
import { ActionTray } from '../common/ActionTray';
import { Figures } from '../common/Card';
import { ChipRow, Segments } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { Heading } from '../common/Text';
import { DealBoard } from '../deals/board/DealBoard';
import { LastPosition } from '../location/LastPosition';
import { useMoney, useRecordsOf } from '../reports/figures';
import { ListedRow } from '../reports/ListedRow';
import { PeriodChips } from '../reports/PeriodChips';
import { Unavailable } from '../reports/Unavailable';
import { useOpenListed } from '../reports/useOpenListed';
import { TransferSheet } from '../team/TransferSheet';
import { ApprovalsCallout, Attention } from './Attention';
import { useLens } from './LensChips';
import { OutcomeFigures } from './OutcomeFigures';
import { syncText } from './StandingCard';
import { TargetBar } from './TargetPanel';

const views = (['overview', 'board'] as const).map((value) => ({ value, label: t(`oversight.rep.${value}`) }));

function Actions({ person, lens }: { person: User; lens: Lens }) {
  const { id, name, phone, active } = person;
  const navigation = useNavigation();
  const records = useRecordsOf(lens);
  const [isReassigning, setReassigning] = useState(false);
  const call = () => (phone ? openLink(callLink(phone)) : showProblem(t('oversight.rep.noPhone', { name })));
  return (
    <>
      <ActionTray
        actions={[
          { label: t('oversight.rep.call'), icon: 'phone', onPress: call },
          {
            label: t('oversight.rep.assign'),
            icon: 'check-square',
            disabled: !active,
            onPress: () => navigation.navigate('TaskForm', { type: 'task', userId: id }),
          },
          { label: t('oversight.rep.comment'), icon: 'message-circle', onPress: records('open') },
          { label: t('oversight.rep.reassign'), icon: 'repeat', onPress: () => setReassigning(true) },
        ]}
      />
      {isReassigning && <TransferSheet user={person} onClose={() => setReassigning(false)} />}
    </>
  );
}

function Overview({ person }: { person: User }) {
  const [{ period }, setLens] = useLens();
  const lens = { period, scope: userScope(person.id) };
  const money = useMoney();
  const records = useRecordsOf(lens);
  const open = useOpenListed();
  const review = useQuery(teamReview, lens);
  const recent = usePagedQuery(listSlice, { scope: lens.scope, period: 'month', figure: 'recent' });
  const header = (
    <View className="gap-3 px-4 pb-2 pt-1">
      <Actions person={person} lens={lens} />
      <ApprovalsCallout scope={lens.scope} />
      <ChipRow wrap>
        <PeriodChips value={period} onChange={(value) => setLens({ period: value })} />
      </ChipRow>
      {review && (
        <>
          <TargetBar lens={lens} won={review.won} target={review.target} />
          <Figures
            figures={[
              { label: t('oversight.team.open'), value: money.short(review.pipeline.amount), onPress: records('open') },
              {
                label: t('oversight.team.weighted'),
                value: money.short(review.pipeline.weighted),
                onPress: records('open'),
              },
              {
                label: t('oversight.team.activities'),
                value: formatNumber(review.people[0]?.activities ?? 0),
                onPress: records('contacts'),
              },
            ]}
          />
          <OutcomeFigures lens={lens} />
          <Attention lens={lens} atRisk={review.atRisk} />
        </>
      )}
      <LastPosition userId={person.id} />
      <Heading>{t('oversight.rep.recent')}</Heading>
    </View>
  );
  return (
    <PagedList
      list={recent}
      header={header}
      renderRow={(row) => <ListedRow row={row} onPress={() => open(row)} />}
      empty={<EmptyState icon="activity" title={t('oversight.rep.noActivity')} />}
    />
  );
}

export function RepScreen({ route }: ScreenProps<'Rep'>) {
  const { user, users, team } = useViewer();
  const presence = usePresence();
  const [view, setView] = useState<(typeof views)[number]['value']>('overview');
  const person = users.get(route.params.id);
  if (!person || !team.has(person.id) || user.role === 'rep') return <Unavailable />;
  const status = person.active ? syncText(presence[person.id]?.lastSyncAt) : t('oversight.team.deactivated');
  return (
    <Page
      title={person.name}
      subtitle={dotted(t(`common.roles.${person.role}`), status)}
      recordId={person.id}
      scrolls={false}
    >
      <View className="px-4 pb-1">
        <Segments options={views} value={view} onChange={setView} />
      </View>
      {view === 'board' ? <DealBoard ownerId={person.id} /> : <Overview person={person} />}
    </Page>
  );
}
