import { placeholders, templateChannels, templateInput } from '@sales-crm/core/contact/schema';
import { fillTemplate } from '@sales-crm/core/contact/templates';
import type { Row } from '@sales-crm/core/database/tables';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { IconButton } from '../common/Button';
import { Card, Detail } from '../common/Card';
import { Chip, ChipRow } from '../common/Chips';
import { ChipsField } from '../common/fields/ChoiceFields';
import { FieldFrame } from '../common/fields/FieldFrame';
import { TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { useRemove } from '../common/useRemove';
import { WithRecord } from '../common/WithRecord';

const channelOptions = templateChannels.map((value) => ({ value, label: t(`contact.actions.${value}`) }));
const sample = { person: t('contact.templates.samplePerson'), company: t('contact.templates.sampleCompany') };

function TemplateForm({ template }: { template?: Row<'templates'> }) {
  const viewer = useViewer();
  const goBack = useGoBack();
  const { form, id, saveThen } = useRecordForm('templates', templateInput, template, { channel: 'email', body: '' });
  const [channel, body] = useWatch({ control: form.control, name: ['channel', 'body'] }) as [string, string];
  const remove = useRemove('templates', id, t('contact.templates.deleted'));
  return (
    <FormPage
      title={t(template ? 'contact.templates.editTitle' : 'contact.templates.newTitle')}
      form={form}
      onSubmit={saveThen(goBack)}
      actions={template && <IconButton label={t('common.delete')} icon="trash-2" onPress={remove} />}
    >
      <ChipsField name="channel" label={t('contact.templates.channel')} options={channelOptions} />
      <TextField name="name" label={t('contact.templates.name')} required />
      {channel === 'email' && <TextField name="subject" label={t('contact.templates.subject')} />}
      <TextField name="body" label={t('contact.templates.body')} kind="notes" required />
      <FieldFrame label={t('contact.templates.insert')}>
        <ChipRow wrap>
          {placeholders.map((name) => (
            <Chip
              key={name}
              label={t(`contact.templates.placeholders.${name}`)}
              onPress={() => form.setValue('body', `${body}{${name}}`, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {body !== '' && (
        <Card>
          <Detail label={t('contact.templates.preview')} value={fillTemplate(body, viewer, sample)} />
        </Card>
      )}
    </FormPage>
  );
}

export const TemplateFormScreen = ({ route }: ScreenProps<'TemplateForm'>) => (
  <WithRecord table="templates" id={route.params?.id}>
    {(template) => <TemplateForm template={template} />}
  </WithRecord>
);
