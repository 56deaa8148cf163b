import { useNavigation } from '@react-navigation/native';
import type { CustomerSummary } from '@sales-crm/core/accounts/summary';
import type { Row } from '@sales-crm/core/database/tables';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted, formatAmount, formatDay } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { ActionTray, type TrayAction } from '../common/ActionTray';
import { Figures } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { useContactActions } from '../contact/useContactActions';
import { NextStep } from '../tasks/NextStep';
import { formatLastContact } from './customerText';

/** One thing to know before walking in. */
function Reminder({ icon, text, onPress }: { icon: IconName; text: string; onPress?(): void }) {
  const box = `flex-row items-center gap-3 px-4 py-2 ${onPress ? 'min-h-11' : ''}`;
  const content = (
    <>
      <Icon name={icon} size={16} />
      <Text size="small" numberOfLines={2} className="min-w-0 flex-1">
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} className={box}>
      {content}
    </Tap>
  ) : (
    <View className={box}>{content}</View>
  );
}

interface Props {
  account: Row<'accounts'>;
  summary: CustomerSummary | undefined;
  isOwn: boolean;
  /** The tabs. */
  children: ReactNode;
}

export function CustomerHead({ account, summary, isOwn, children }: Props) {
  const { navigate } = useNavigation();
  const { org, users } = useViewer();
  const { id, pinnedNote, doNotContact } = account;
  const link = { relatedType: 'account', relatedId: id } as const;
  const { actions } = useContactActions({ table: 'accounts', id });
  const log: TrayAction = {
    icon: 'edit-3',
    label: t('timeline.logShort'),
    onPress: () => navigate('LogActivity', link),
  };
  const quote: TrayAction = {
    icon: 'file-plus',
    label: t('customers.quote'),
    onPress: () => navigate('NewQuote', { accountId: id }),
  };
  const money = (amount: string | undefined) => (amount ? formatAmount(amount, org.currency) : '…');
  const said = summary?.lastSaid;
  const primary = summary?.primaryContact;
  return (
    <View className="gap-2 px-4">
      <ActionTray actions={[...actions, ...(isOwn ? [log] : []), quote]} />
      <Figures
        figures={[
          { label: t('customers.openDeals'), value: money(summary?.openValue) },
          { label: t('customers.won'), value: money(summary?.wonValue) },
          { label: t('customers.lastContact'), value: formatLastContact(account.lastContactAt) },
        ]}
      />
      {isOwn && <NextStep {...link} />}
      {(primary || said || pinnedNote || doNotContact || !isOwn) && (
        <View className="rounded-2xl border border-line">
          {!isOwn && (
            <Reminder icon="lock" text={t('customers.readOnly', { owner: users.get(account.ownerId)?.name ?? '' })} />
          )}
          {doNotContact && <Reminder icon="slash" text={t('customers.fields.doNotContact')} />}
          {primary && (
            <Reminder
              icon="user"
              text={dotted(t('customers.askFor', { name: primary.name }), primary.title)}
              onPress={() => navigate('Contact', { id: primary.id })}
            />
          )}
          {said && (
            <Reminder
              icon="message-circle"
              text={t('customers.lastSaid', { when: formatDay(said.at), notes: said.notes })}
            />
          )}
          {pinnedNote ? <Reminder icon="bookmark" text={pinnedNote} /> : null}
        </View>
      )}
      {children}
    </View>
  );
}
