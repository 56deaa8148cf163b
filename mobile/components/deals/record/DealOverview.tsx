import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { resolveStage, type Stage } from '@sales-crm/core/deals/stageMoves';
import { percentOf, roundMoney } from '@sales-crm/core/money/amounts';
import { View } from 'react-native';
import { dotted, formatAmount, formatDate } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useRecord, useViewer } from '../../../store/hooks';
import { ActionTray } from '../../common/ActionTray';
import { Card, Detail, Figures, MenuRow } from '../../common/Card';
import { Heading, Text } from '../../common/Text';
import { useContactActions } from '../../contact/useContactActions';
import { CustomFieldDetails } from '../../customFields/CustomFieldDetails';
import { NextStep } from '../../tasks/NextStep';
import { DealQuotes } from './DealQuotes';
import { RiskFlags } from './RiskFlags';
import { StageHistory } from './StageHistory';
import { StageStepper } from './StageStepper';

type Deal = Row<'deals'>;

function DealTray({ deal: { id, accountId } }: { deal: Deal }) {
  const navigation = useNavigation();
  const { actions } = useContactActions({ table: 'deals', id });
  const log = () => navigation.navigate('LogActivity', { relatedType: 'deal', relatedId: id });
  const quote = () => navigation.navigate('NewQuote', { accountId, dealId: id });
  return (
    <ActionTray
      actions={[
        ...actions,
        { label: t('deals.log'), icon: 'edit-3', onPress: log },
        { label: t('deals.quote'), icon: 'file-plus', onPress: quote },
      ]}
    />
  );
}

function DealFigures({ deal }: { deal: Deal }) {
  const viewer = useViewer();
  const { currency } = viewer.org;
  const { probabilityPct } = resolveStage(viewer, deal.stageId);
  const weighted = roundMoney(percentOf(deal.amount, probabilityPct), currency);
  return (
    <Figures
      figures={[
        { label: t('deals.amount'), value: formatAmount(deal.amount, currency) },
        { label: t('deals.probability'), value: t('deals.percent', { value: probabilityPct }) },
        { label: t('deals.weighted'), value: formatAmount(weighted, currency) },
      ]}
    />
  );
}

function DealDetails({ deal }: { deal: Deal }) {
  const navigation = useNavigation();
  const { users } = useViewer();
  const account = useRecord('accounts', deal.accountId);
  const contact = useRecord('contacts', deal.contactId);
  return (
    <Card>
      {account && (
        <MenuRow
          icon="briefcase"
          label={account.name}
          detail={t('deals.customer')}
          onPress={() => navigation.navigate('Customer', { id: account.id })}
        />
      )}
      <Detail label={t('deals.expectedClose')} value={formatDate(deal.expectedClose)} />
      <Detail label={t('deals.contact')} value={contact?.deletedAt ? null : dotted(contact?.name, contact?.title)} />
      <Detail label={t('common.owner')} value={users.get(deal.ownerId)?.name} />
      <Detail label={t('common.tags')} value={deal.tags.join(', ')} />
      <CustomFieldDetails table="deals" values={deal.custom} />
    </Card>
  );
}

/** Everything on a deal's page above its timeline. */
export function DealOverview({
  deal,
  mayEdit,
  onMove,
}: {
  deal: Deal;
  mayEdit: boolean;
  onMove(stage: Stage): unknown;
}) {
  const { users } = useViewer();
  return (
    <View className="gap-3 px-4 pb-3">
      {mayEdit ? (
        <DealTray deal={deal} />
      ) : (
        <Text size="small" tone="quiet" className="text-center">
          {deal.deletedAt ? t('deals.isDeleted') : t('deals.readOnly', { owner: users.get(deal.ownerId)?.name ?? '' })}
        </Text>
      )}
      <StageStepper deal={deal} onMove={mayEdit ? onMove : undefined} />
      <DealFigures deal={deal} />
      {!deal.deletedAt && <RiskFlags deal={deal} mayEdit={mayEdit} />}
      {/* With none planned, a risk flag already asks for one. */}
      {mayEdit && deal.nextStepAt !== null && <NextStep relatedType="deal" relatedId={deal.id} />}
      <DealDetails deal={deal} />
      <DealQuotes dealId={deal.id} />
      <StageHistory dealId={deal.id} />
      <Heading>{t('deals.timeline')}</Heading>
    </View>
  );
}
