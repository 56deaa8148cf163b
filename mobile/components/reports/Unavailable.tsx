import { t } from '../../i18n/i18n';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';

/** For a link to figures that are not, or are no longer, the user's to see. */
export const Unavailable = () => (
  <Page title={t('reports.title')}>
    <EmptyState icon="lock" title={t('reports.unavailable')} hint={t('reports.unavailableHint')} />
  </Page>
);
