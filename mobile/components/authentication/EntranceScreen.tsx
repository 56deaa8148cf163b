import { currencyCodes } from '@sales-crm/core/money/currencies';
import { inviteAcceptance, registration, signIn as signInForm } from '@sales-crm/core/team/credentials';
import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { fixedServerAddress, suggestedServerAddress } from '../../environment/settings';
import { t } from '../../i18n/i18n';
import { signIn } from '../../store/session';
import { useAppSelector } from '../../store/store';
import { Button } from '../common/Button';
import { PickerField } from '../common/fields/ChoiceFields';
import { TextField } from '../common/fields/TextField';
import { FormError } from '../common/FormPage';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';
import { EntranceFrame } from './EntranceFrame';

const WAYS = {
  login: { schema: signInForm, title: 'auth.signIn', button: 'auth.signIn', link: 'auth.backToSignIn' },
  'accept-invite': { schema: inviteAcceptance, title: 'auth.joinTitle', button: 'auth.join', link: 'auth.haveInvite' },
  register: {
    schema: registration,
    title: 'auth.createOrganisation',
    button: 'auth.create',
    link: 'auth.createOrganisation',
  },
} as const;

type Way = keyof typeof WAYS;

const address = z.url({ protocol: /^https?$/, error: t('auth.badAddress') });
const currencies = currencyCodes.map((code) => ({ value: code, label: code }));

/** Signs in, joins by invite, or creates an organisation. What was typed carries over from one to another. */
export function EntranceScreen() {
  const [way, setWay] = useState<Way>('login');
  const notice = useAppSelector(({ session }) => session.notice);
  const { form, submit } = useForm<FieldValues, FieldValues>((WAYS[way].schema as z.ZodObject).extend({ address }), {
    address: fixedServerAddress ?? suggestedServerAddress,
    currency: getLocales()[0].currencyCode ?? 'USD',
    timeZone: getCalendars()[0].timeZone ?? undefined,
  });
  const enter = submit(({ address: server, ...values }) => signIn(server as string, way, values));
  return (
    <FormProvider {...form}>
      <EntranceFrame title={t(WAYS[way].title)}>
        {notice && (
          <Text role="alert" size="small" tone="amber" className="text-center">
            {notice}
          </Text>
        )}
        {!fixedServerAddress && <TextField name="address" label={t('auth.server')} kind="url" />}
        {way === 'accept-invite' && <TextField name="code" label={t('auth.code')} kind="code" />}
        {way === 'register' && <TextField name="organisationName" label={t('auth.organisationName')} kind="name" />}
        {way === 'register' && <PickerField name="currency" label={t('auth.currency')} options={currencies} />}
        {way !== 'login' && <TextField name="name" label={t('auth.name')} kind="name" autoComplete="name" />}
        <TextField name="email" label={t('auth.email')} kind="email" autoComplete="email" />
        <TextField
          name="password"
          label={t('auth.password')}
          kind="password"
          autoComplete={way === 'login' ? 'current-password' : 'new-password'}
          onSubmitEditing={enter}
        />
        <FormError />
        <Button label={t(WAYS[way].button)} onPress={enter} className="my-2" />
        {(Object.keys(WAYS) as Way[])
          .filter((other) => other !== way)
          .map((other) => (
            <Button
              key={other}
              label={t(WAYS[other].link)}
              kind="link"
              onPress={() => (form.clearErrors(), setWay(other))}
            />
          ))}
      </EntranceFrame>
    </FormProvider>
  );
}
