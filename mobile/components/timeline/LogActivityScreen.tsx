import { relatedTables, type RelatedType } from '@sales-crm/core/activities/schema';
import { followUpTime } from '@sales-crm/core/contact/followUps';
import { recordName } from '@sales-crm/core/database/names';
import { logEdits, logInput } from '@sales-crm/core/history/logging';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { newId, saveAll } from '../../store/edits';
import { useRecord } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { RecordField } from '../common/fields/RecordField';
import { TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';
import { FollowUpFields } from '../contact/FollowUpFields';
import { ActivityFields } from './ActivityFields';
import { LoggedActivity } from './LoggedActivity';

function NewActivity({ relatedType = 'account', relatedId: given }: { relatedType?: RelatedType; relatedId?: string }) {
  const goBack = useGoBack();
  const [id] = useState(() => newId());
  const [openedAt] = useState(() => new Date());
  const { form, submit } = useForm(logInput, {
    type: 'call',
    outcome: 'reached',
    relatedId: given,
    doneAt: openedAt.toISOString(),
    followUp: 'none',
    followUpTitle: t('contact.followUp'),
    pickedAt: followUpTime('tomorrow', openedAt),
  });
  const [relatedId, followUp] = useWatch({ control: form.control, name: ['relatedId', 'followUp'] });
  const table = relatedTables[relatedType];
  const record = useRecord(table, relatedId);
  const accountId = relatedType === 'account' ? relatedId : record && 'accountId' in record ? record.accountId : null;
  const log = submit(async (values) => {
    const title = values.title ?? t(`common.activityTypes.${values.type}`);
    await saveAll(logEdits(id, relatedType, { ...values, title }, new Date()));
    showDone(t(values.followUp === 'none' ? 'contact.logged' : 'contact.loggedWithFollowUp'));
    goBack();
  });
  return (
    <FormPage
      title={t('timeline.log')}
      subtitle={record ? recordName(table, record) : undefined}
      form={form}
      onSubmit={log}
    >
      {!given && <RecordField name="relatedId" label={t(`customers.bin.kind.${table}`)} table={table} required />}
      <ActivityFields accountId={accountId} />
      <FollowUpFields />
      {followUp !== 'none' && <TextField name="followUpTitle" label={t('timeline.nextStep')} required />}
    </FormPage>
  );
}

export function LogActivityScreen({ route }: ScreenProps<'LogActivity'>) {
  const { id, ...link } = route.params ?? {};
  return (
    <WithRecord table="activities" id={id}>
      {(activity) => (activity ? <LoggedActivity activity={activity} /> : <NewActivity {...link} />)}
    </WithRecord>
  );
}
