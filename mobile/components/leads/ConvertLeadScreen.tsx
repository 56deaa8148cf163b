import type { Row } from '@sales-crm/core/database/tables';
import { defaultCloseDate } from '@sales-crm/core/deals/dealChanges';
import { stagesOfKind } from '@sales-crm/core/deals/stageMoves';
import { contactFromLead, conversionForm } from '@sales-crm/core/leads/conversion';
import { findKnownContact } from '@sales-crm/core/leads/queries';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { newId, save } from '../../store/edits';
import { useQuery, useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { CheckField, PickerField } from '../common/fields/ChoiceFields';
import { DateField } from '../common/fields/DateField';
import { DecimalField, TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { named } from '../common/options';
import { useGoBack } from '../common/Page';
import { Heading, Text } from '../common/Text';
import { useForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';
import { CustomerChoice } from './CustomerChoice';

function ConvertLead({ lead }: { lead: Row<'leads'> }) {
  const viewer = useViewer();
  const goBack = useGoBack();
  const stages = stagesOfKind(viewer, 'open');
  const [ids] = useState(() => ({ accountId: newId(), contactId: newId(), dealId: newId() }));
  const { form, submit } = useForm(conversionForm, {
    joinedId: null,
    createsDeal: false,
    account: { name: lead.company },
    contact: contactFromLead(lead),
    deal: {
      title: lead.company,
      amount: '0',
      stageId: stages[0]?.id,
      expectedClose: defaultCloseDate(new Date(), viewer.org.timeZone),
    },
  });
  const [joinedId, createsDeal, contact] = useWatch({
    control: form.control,
    name: ['joinedId', 'createsDeal', 'contact'],
  });
  const person = { name: contact?.name ?? '', email: contact?.email ?? null };
  const known = useQuery(findKnownContact, joinedId ? { accountId: joinedId, ...person } : null);

  const convert = submit(async (details) => {
    const conversion = {
      ...details,
      accountId: joinedId ?? ids.accountId,
      contactId: known?.id ?? ids.contactId,
      dealId: details.deal && ids.dealId,
    };
    await save('leads', { status: 'converted', conversion }, lead.id);
    showDone(t('leads.convert.done'));
    goBack();
  });

  return (
    <FormPage
      title={t('leads.convert.title')}
      subtitle={lead.company}
      form={form}
      submitLabel={t('leads.convert.submit')}
      onSubmit={convert}
    >
      <Heading>{t('leads.convert.customer')}</Heading>
      <CustomerChoice lead={lead} />
      {!joinedId && <TextField name="account.name" label={t('leads.convert.customerName')} kind="name" required />}

      <Heading>{t('leads.convert.deal')}</Heading>
      <CheckField name="createsDeal" label={t('leads.convert.createDeal')} />
      {createsDeal && (
        <>
          <TextField name="deal.title" label={t('leads.convert.dealTitle')} required />
          <DecimalField name="deal.amount" label={t('leads.convert.amount', { currency: viewer.org.currency })} />
          <PickerField name="deal.stageId" label={t('leads.convert.stage')} options={stages.map(named)} />
          <DateField name="deal.expectedClose" label={t('leads.convert.expectedClose')} />
        </>
      )}

      <Heading>{t('leads.convert.contact')}</Heading>
      {known && (
        <Text size="small" tone="amber">
          {t('leads.convert.knownContact', { name: known.name })}
        </Text>
      )}
      <TextField name="contact.name" label={t('leads.contactName')} kind="name" required />
      <TextField name="contact.title" label={t('leads.jobTitle')} kind="name" />
      <TextField name="contact.phone" label={t('leads.phone')} kind="phone" />
      <TextField name="contact.email" label={t('leads.email')} kind="email" />
    </FormPage>
  );
}

export const ConvertLeadScreen = ({ route }: ScreenProps<'ConvertLead'>) => (
  <WithRecord table="leads" id={route.params.id}>
    {(lead) => <ConvertLead lead={lead} />}
  </WithRecord>
);
