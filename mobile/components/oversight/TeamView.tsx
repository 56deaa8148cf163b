import { useNavigation } from '@react-navigation/native';
import { teamReview } from '@sales-crm/core/reports/team';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { usePresence } from '../../store/presence';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { Heading } from '../common/Text';
import { StageBars } from '../reports/StageBars';
import { ApprovalsCallout, Attention } from './Attention';
import { LensChips, useLens } from './LensChips';
import { ReviewLinks } from './ReviewLinks';
import { StandingCard } from './StandingCard';
import { TargetBar } from './TargetPanel';

export function TeamView() {
  const navigation = useNavigation();
  const [lens] = useLens();
  const review = useQuery(teamReview, lens);
  const presence = usePresence();
  const invitation = (
    <EmptyState icon="users" title={t('oversight.team.empty')} hint={t('oversight.team.emptyHint')}>
      <Button label={t('oversight.team.invite')} onPress={() => navigation.navigate('Team')} />
    </EmptyState>
  );
  const isAlone = useViewer().team.size === 1;
  const header = review && (
    <View className="gap-3 px-4 pb-1">
      {isAlone && invitation}
      <ApprovalsCallout scope={lens.scope} />
      <TargetBar lens={lens} won={review.won} target={review.target} />
      <StageBars lens={lens} pipeline={review.pipeline} />
      <Attention lens={lens} atRisk={review.atRisk} />
      <ReviewLinks />
      <View className="flex-row items-center justify-between">
        <Heading>{t('oversight.team.people')}</Heading>
        <Button
          kind="link"
          className="-mr-2 mt-2"
          label={t('oversight.target.set')}
          onPress={() => navigation.navigate('Targets', { scope: lens.scope })}
        />
      </View>
    </View>
  );
  return (
    <>
      <LensChips />
      <PagedList
        list={{ rows: review?.people }}
        header={header}
        renderRow={(person) => (
          <StandingCard person={person} period={lens.period} lastSyncAt={presence[person.id]?.lastSyncAt} />
        )}
        empty={invitation}
      />
    </>
  );
}
