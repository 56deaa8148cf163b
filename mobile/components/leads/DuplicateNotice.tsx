import { useNavigation } from '@react-navigation/native';
import { findDuplicates, type Candidate } from '@sales-crm/core/leads/duplicates';
import { View } from 'react-native';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useDuplicateOwners } from '../../store/duplicates';
import { useQuery, useViewer } from '../../store/hooks';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

const BOX = 'min-h-11 flex-row items-center gap-2 rounded-2xl bg-amber-fill px-4 py-2';

/** Warns, and never blocks. A match opens over the form, which keeps what was typed. */
export function DuplicateNotice({ excludeId, ...candidate }: Candidate & { excludeId?: string }) {
  const navigation = useNavigation();
  const { user, users } = useViewer();
  const matches = useQuery(findDuplicates, { ...candidate, excludeId }) ?? [];
  const ownerOf = (ownerId: string) => users.get(ownerId)?.name;
  const colleagues = useDuplicateOwners(candidate).filter(
    (name) => !matches.some(({ ownerId }) => ownerOf(ownerId) === name),
  );
  if (matches.length + colleagues.length === 0) return null;
  return (
    <View role="alert" className="gap-1">
      {matches.map(({ table, id, name, on, ownerId }) => (
        <Tap
          key={id}
          className={BOX}
          onPress={() => navigation.navigate(table === 'leads' ? 'Lead' : 'Customer', { id })}
        >
          <Text size="small" tone="amber" className="flex-1">
            {dotted(
              t(`leads.duplicates.${table}`, { name, what: t(`leads.duplicates.on.${on}`) }),
              ownerId !== user.id && ownerOf(ownerId),
            )}
          </Text>
          <Text size="small" tone="amber" strong>
            {t('leads.duplicates.open')}
          </Text>
        </Tap>
      ))}
      {colleagues.map((name, index) => (
        <View key={index} className={BOX}>
          <Icon name="users" size={16} color="amber" />
          <Text size="small" tone="amber" className="flex-1">
            {t('leads.duplicates.colleague', { name })}
          </Text>
        </View>
      ))}
    </View>
  );
}
