import { useNavigation } from '@react-navigation/native';
import { websiteUrl } from '@sales-crm/core/accounts/website';
import { openURL } from 'expo-linking';
import { ScrollView, View } from 'react-native';
import { formatDate } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useViewer } from '../../../store/hooks';
import { Button } from '../../common/Button';
import { Card, Detail } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { Pill } from '../../common/Pill';
import { Text } from '../../common/Text';
import { CustomFieldDetails } from '../../customFields/CustomFieldDetails';
import { formatCoordinates, pointOf } from '../../location/coordinates';
import type { TabProps } from './TabList';

type Values = Partial<
  Record<
    | 'phone'
    | 'email'
    | 'website'
    | 'address'
    | 'position'
    | 'pinnedNote'
    | 'billingAddress'
    | 'taxNumber'
    | 'taxExempt'
    | 'paymentTerms',
    string | null
  >
>;

const isFilled = (values: Values) => Object.values(values).some(Boolean);

const Details = ({ values }: { values: Values }) =>
  isFilled(values) && (
    <Card>
      {(Object.keys(values) as (keyof Values)[]).map((field) => (
        <Detail key={field} label={t(`customers.fields.${field}`)} value={values[field]} />
      ))}
    </Card>
  );

export function InfoTab({ account, header, isOwn }: TabProps) {
  const { navigate } = useNavigation();
  const { users } = useViewer();
  const { id, phone, email, website, address, pinnedNote, billingAddress, taxNumber, paymentTerms, tags } = account;
  const reach = { phone, email, website, address, position: formatCoordinates(pointOf(account)) };
  const billing = { billingAddress, taxNumber, taxExempt: account.taxExempt ? t('common.yes') : null, paymentTerms };
  const url = websiteUrl(website);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pb-6 pt-1">
      {header}
      <View className="gap-2 px-4 pt-2">
        {isOwn && (
          <Button
            label={t('customers.editDetails')}
            icon="edit-2"
            kind="link"
            className="self-end"
            onPress={() => navigate('CustomerForm', { id })}
          />
        )}
        {!isFilled({ ...reach, ...billing }) && (
          <EmptyState icon="info" title={t('customers.noDetails')} hint={t('customers.noDetailsHint')} />
        )}
        <Details values={reach} />
        {url && (
          <Button label={t('customers.openWebsite')} icon="external-link" kind="outline" onPress={() => openURL(url)} />
        )}
        <Details values={billing} />
        <Details values={{ pinnedNote }} />
        <Card>
          <Detail label={t('customers.fields.industry')} value={account.industry} />
          <CustomFieldDetails table="accounts" values={account.custom} />
          <Detail label={t('common.owner')} value={users.get(account.ownerId)?.name} />
          {tags.length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              {tags.map((tag) => (
                <Pill key={tag} label={tag} tone="grey" icon="tag" />
              ))}
            </View>
          )}
          <Text size="small" tone="quiet">
            {t('customers.added', { date: formatDate(account.createdAt) })}
          </Text>
        </Card>
      </View>
    </ScrollView>
  );
}
