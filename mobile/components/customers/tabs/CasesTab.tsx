import { useNavigation } from '@react-navigation/native';
import { listCases } from '@sales-crm/core/cases/queries';
import { t } from '../../../i18n/i18n';
import { usePagedQuery } from '../../../store/hooks';
import { CaseRow } from '../../cases/CaseRow';
import { EmptyState } from '../../common/EmptyState';
import { TabList, type TabProps } from './TabList';

export function CasesTab({ account: { id: accountId }, header }: TabProps) {
  const { navigate } = useNavigation();
  return (
    <TabList
      header={header}
      list={usePagedQuery(listCases, { accountId })}
      renderRow={(item) => <CaseRow item={{ ...item, accountName: null }} />}
      empty={<EmptyState icon="life-buoy" title={t('customers.noCases')} hint={t('customers.noCasesHint')} />}
      add={{ label: t('customers.addCase'), onPress: () => navigate('CaseForm', { accountId }) }}
    />
  );
}
