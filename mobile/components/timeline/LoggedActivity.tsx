import { holdersOf } from '@sales-crm/core/changes/filing';
import type { Row } from '@sales-crm/core/database/tables';
import { correctionInput } from '@sales-crm/core/history/logging';
import { formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useRecord, useViewer } from '../../store/hooks';
import { IconButton } from '../common/Button';
import { Card, Detail } from '../common/Card';
import { FormPage } from '../common/FormPage';
import { Page, useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { useRemove } from '../common/useRemove';
import { ActivityFields } from './ActivityFields';

type Props = { activity: Row<'activities'> };

function Correction({ activity }: Props) {
  const goBack = useGoBack();
  const { form, saveThen } = useRecordForm('activities', correctionInput, activity);
  function correct() {
    // An outcome that the new type does not show must not linger unseen.
    const { type, outcome } = form.getValues();
    if (type !== activity.type && (type !== 'call' || outcome === 'sent')) form.setValue('outcome', null);
    return saveThen(goBack)();
  }
  const remove = useRemove('activities', activity.id, t('timeline.deleted'));
  return (
    <FormPage
      title={t('timeline.correctTitle')}
      recordId={activity.id}
      actions={<IconButton label={t('timeline.deleteAction')} icon="trash-2" onPress={remove} />}
      form={form}
      onSubmit={correct}
    >
      <ActivityFields accountId={activity.accountId} />
    </FormPage>
  );
}

function ColleaguesActivity({ activity: { id, type, title, notes, outcome, doneAt, contactId, userId } }: Props) {
  const { users } = useViewer();
  const contact = useRecord('contacts', contactId);
  return (
    <Page title={title} subtitle={t(`common.activityTypes.${type}`)} recordId={id}>
      <Card>
        <Detail label={t('contact.outcome')} value={outcome && t(`contact.outcomes.${outcome}`)} />
        <Detail label={t('contact.notes')} value={notes} />
        <Detail label={t('customers.fields.contactId')} value={contact?.name} />
        <Detail label={t('timeline.when')} value={doneAt && formatDayAndTime(doneAt)} />
        <Detail label={t('timeline.by')} value={users.get(userId)?.name} />
      </Card>
    </Page>
  );
}

/** Its author, and those above her, can correct it; anyone else reads it. */
export function LoggedActivity({ activity }: Props) {
  const { team } = useViewer();
  const mayCorrect = holdersOf('activities', activity).some((userId) => team.has(userId));
  return mayCorrect ? <Correction activity={activity} /> : <ColleaguesActivity activity={activity} />;
}
