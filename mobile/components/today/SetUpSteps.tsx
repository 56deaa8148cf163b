import { useNavigation } from '@react-navigation/native';
import { listSetUpSteps } from '@sales-crm/core/team/setUp';
import { t } from '../../i18n/i18n';
import { useFilters } from '../../store/filters';
import { useQuery, useViewer } from '../../store/hooks';
import { useAppSelector } from '../../store/store';
import { Button } from '../common/Button';
import { Card, MenuRow } from '../common/Card';
import { Text } from '../common/Text';

const STEPS = {
  products: { icon: 'package', screen: 'Products' },
  company: { icon: 'home', screen: 'CompanyProfile' },
  invites: { icon: 'users', screen: 'Team' },
  import: { icon: 'upload', screen: 'ImportExport' },
} as const;

const DEFAULTS = { isHidden: false };

/** What the admin of a new organisation does next. Each step goes once it is done. */
export function SetUpSteps() {
  const navigation = useNavigation();
  const [{ isHidden }, choose] = useFilters('setUp', DEFAULTS);
  const isLoading = useAppSelector(({ sync }) => sync.loading !== null);
  const isAdmin = useViewer().user.role === 'admin';
  const steps = useQuery(listSetUpSteps, isAdmin && !isHidden && !isLoading ? {} : null);
  if (!steps?.length) return null;
  return (
    <Card className="pb-1">
      <Text role="heading" aria-level={2} strong tone="brand">
        {t('today.setUp')}
      </Text>
      {steps.map((step) => (
        <MenuRow
          key={step}
          icon={STEPS[step].icon}
          label={t(`today.steps.${step}`)}
          detail={t(`today.stepHints.${step}`)}
          onPress={() => navigation.navigate(STEPS[step].screen)}
        />
      ))}
      <Button kind="link" label={t('today.hideSetUp')} onPress={() => choose({ isHidden: true })} />
    </Card>
  );
}
