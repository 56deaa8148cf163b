import { useNavigation } from '@react-navigation/native';
import type { ListedDeal } from '@sales-crm/core/deals/queries';
import { resolveStage } from '@sales-crm/core/deals/stageMoves';
import type { Viewer } from '@sales-crm/core/team/directory';
import type { ReactNode } from 'react';
import { dotted } from '../../i18n/format';
import { useViewer } from '../../store/hooks';
import { RowCard } from '../common/Card';
import { readRecordAhead } from '../timeline/recordAhead';
import { DealFacts } from './DealFacts';

/** A rep's own name would say nothing new. */
export const ownerCaption = ({ user, users }: Viewer, ownerId: string) =>
  (user.role !== 'rep' || ownerId !== user.id) && users.get(ownerId)?.name;

interface Props {
  deal: ListedDeal;
  /** Leaves out the customer's name, on the customer's own page. */
  hideCustomer?: boolean;
  action?: ReactNode;
}

export function DealRow({ deal, hideCustomer, action }: Props) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const stage = resolveStage(viewer, deal.stageId);
  return (
    <RowCard
      title={deal.title}
      subtitle={dotted(
        stage.name,
        deal.lostReason,
        !hideCustomer && deal.accountName,
        ownerCaption(viewer, deal.ownerId),
      )}
      recordId={deal.id}
      action={action}
      onPressIn={() => readRecordAhead('deal', deal.id)}
      onPress={() => navigation.navigate('Deal', { id: deal.id })}
    >
      <DealFacts deal={deal} />
    </RowCard>
  );
}
