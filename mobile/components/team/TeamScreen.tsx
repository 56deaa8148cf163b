import type { Invite } from '@sales-crm/core/team/credentials';
import type { User } from '@sales-crm/core/team/directory';
import { fold } from '@sales-crm/core/text/search';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { dotted, formatDay } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { revokeInvite, useInvites } from '../../store/team';
import { showDone } from '../../store/toasts';
import { isTextLarge } from '../../theme/textSize';
import { Button } from '../common/Button';
import { Card, RowCard } from '../common/Card';
import { NoMatches } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { Pill } from '../common/Pill';
import { SearchBox } from '../common/SearchBox';
import { Text } from '../common/Text';
import { InviteSheet } from './InviteSheet';

const ROLE_TONES = { rep: 'blue', manager: 'violet', admin: 'green' } as const;

function useReportsTo({ managerId }: { managerId: string | null }) {
  const manager = useViewer().users.get(managerId ?? '');
  return manager && t('team.reportsTo', { name: manager.name });
}

function InviteRow({ invite, onRevoked }: { invite: Invite; onRevoked(): Promise<void> }) {
  async function revoke() {
    await revokeInvite(invite.id).finally(onRevoked);
    showDone(t('team.revoked'));
  }
  return (
    <Card className={isTextLarge() ? '' : 'flex-row items-center'}>
      <View className="shrink grow">
        <Text strong>{t('team.openInvite', { role: t(`common.roles.${invite.role}`) })}</Text>
        <Text size="small" tone="quiet">
          {dotted(useReportsTo(invite), t('team.expires', { day: formatDay(invite.expiresAt) }))}
        </Text>
      </View>
      <Button label={t('team.revoke')} kind="danger" onPress={revoke} />
    </Card>
  );
}

function MemberRow({ user, onPress }: { user: User; onPress(): void }) {
  const badge = user.active ? (
    <Pill label={t(`common.roles.${user.role}`)} tone={ROLE_TONES[user.role]} />
  ) : (
    <Pill label={t('team.deactivated')} tone="grey" />
  );
  return <RowCard title={user.name} subtitle={useReportsTo(user)} recordId={user.id} badge={badge} onPress={onPress} />;
}

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { users, team } = useViewer();
  const { invites, problem, reload } = useInvites();
  const [search, setSearch] = useState('');
  const [isInviting, setInviting] = useState(false);
  const rows = [...users.values()]
    .filter(({ id, name, email }) => team.has(id) && fold(`${name} ${email}`).includes(fold(search)))
    .sort((a, b) => Number(b.active) - Number(a.active));
  const header = (
    <View className="gap-2.5 px-4 pb-2.5">
      <SearchBox hint={t('team.searchHint')} onSearch={setSearch} />
      {problem ? (
        <Text size="small" tone="amber">
          {t('team.invitesUnknown', { problem })}
        </Text>
      ) : null}
      {!search && invites.map((invite) => <InviteRow key={invite.id} invite={invite} onRevoked={reload} />)}
    </View>
  );
  return (
    <Page
      title={t('team.title')}
      scrolls={false}
      footer={<Button label={t('team.invite')} icon="user-plus" onPress={() => setInviting(true)} />}
    >
      <PagedList
        list={{ rows }}
        header={header}
        empty={<NoMatches />}
        renderRow={(user) => <MemberRow user={user} onPress={() => navigation.navigate('Member', { id: user.id })} />}
      />
      {isInviting && <InviteSheet onClose={() => (setInviting(false), void reload())} />}
    </Page>
  );
}
