import { followUps } from '@sales-crm/core/contact/followUps';
import { useWatch } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { ChipsField } from '../common/fields/ChoiceFields';
import { DateField } from '../common/fields/DateField';

const options = followUps.map((value) => ({ value, label: t(`contact.followUps.${value}`) }));

/** Holds a form's `followUp` and `pickedAt`. */
export function FollowUpFields() {
  const isPicking = useWatch({ name: 'followUp' }) === 'pick';
  return (
    <>
      <ChipsField name="followUp" label={t('contact.followUp')} options={options} />
      {isPicking && <DateField name="pickedAt" label={t('contact.followUpTime')} withTime />}
    </>
  );
}
