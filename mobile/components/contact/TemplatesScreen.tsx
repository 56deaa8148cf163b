import { useNavigation } from '@react-navigation/native';
import { listTemplates } from '@sales-crm/core/contact/templates';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';

export function TemplatesScreen() {
  const navigation = useNavigation();
  const rows = useQuery(listTemplates, {});
  const add = () => navigation.navigate('TemplateForm');
  return (
    <Page title={t('contact.templates.title')} scrolls={false}>
      <PagedList
        list={{ rows }}
        empty={
          <EmptyState icon="file-text" title={t('contact.templates.empty')} hint={t('contact.templates.emptyHint')}>
            <Button label={t('contact.templates.add')} onPress={add} />
          </EmptyState>
        }
        renderRow={({ id, channel, name, subject, body }) => (
          <RowCard
            title={name}
            subtitle={channel === 'email' ? (subject ?? body) : body}
            icon={channel === 'email' ? 'mail' : 'message-square'}
            recordId={id}
            onPress={() => navigation.navigate('TemplateForm', { id })}
          />
        )}
      />
      <AddButton label={t('contact.templates.newTitle')} onPress={add} />
    </Page>
  );
}
