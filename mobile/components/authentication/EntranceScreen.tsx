import { inviteAcceptance, passwordReset, registration, signIn as signInForm } from '@sales-crm/core/team/credentials';
import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { fixedServerAddress } from '../../environment/settings';
import { t } from '../../i18n/i18n';
import { serverAddressInput } from '../../store/serverAddress';
import { signIn, type WayIn } from '../../store/session';
import { useAppSelector } from '../../store/store';
import { Button } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { FormError } from '../common/FormPage';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';
import { CurrencyField } from '../settings/CurrencyField';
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
  'reset-password': { schema: passwordReset, title: 'auth.resetTitle', button: 'auth.reset', link: 'auth.forgot' },
} as const;

/** The form has no field for the zone, so one that this device or an older server lacks must not stop it. */
async function ownZone() {
  const zone = registration.shape.timeZone.safeParse(getCalendars()[0].timeZone).data;
  return zone && (await import('@sales-crm/core/time/phoneZones')).zoneForPhones(zone, new Date().toISOString());
}

interface Start {
  way: WayIn;
  typed?: FieldValues;
}

/** Signs in, joins by invite, creates an organisation or resets a password. What was typed carries over from one to another. */
export function EntranceScreen() {
  const [start, setStart] = useState<Start>({ way: 'login' });
  // A new form each time, since a form looks for its first error in the order that its fields appeared.
  return <EntranceForm key={start.way} {...start} onSwitch={setStart} />;
}

function EntranceForm({ way, typed, onSwitch }: Start & { onSwitch(start: Start): void }) {
  const { notice, address } = useAppSelector(({ session }) => session);
  const schema = (WAYS[way].schema as z.ZodObject).extend({ address: serverAddressInput });
  const { form, submit } = useForm<FieldValues, FieldValues>(schema, {
    address,
    currency: getLocales()[0].currencyCode ?? 'USD',
    ...typed,
  });
  const enter = submit(async ({ address: server, ...values }) =>
    signIn(server as string, way, way === 'register' ? { ...values, timeZone: await ownZone() } : values),
  );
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
        {way === 'register' && <CurrencyField />}
        {way === 'reset-password' && (
          <TextField name="code" label={t('auth.resetCode')} hint={t('auth.resetHint')} kind="code" />
        )}
        {'name' in WAYS[way].schema.shape && (
          <TextField name="name" label={t('auth.name')} kind="name" autoComplete="name" />
        )}
        <TextField name="email" label={t('auth.email')} kind="email" autoComplete="email" />
        <TextField
          name="password"
          label={t(way === 'reset-password' ? 'auth.newPassword' : 'auth.password')}
          kind="password"
          autoComplete={way === 'login' ? 'current-password' : 'new-password'}
          onSubmitEditing={enter}
        />
        <FormError />
        <Button label={t(WAYS[way].button)} onPress={enter} className="my-2" />
        {(Object.keys(WAYS) as WayIn[])
          .filter((other) => other !== way)
          .map((other) => (
            <Button
              key={other}
              label={t(WAYS[other].link)}
              kind="link"
              onPress={() => onSwitch({ way: other, typed: form.getValues() })}
            />
          ))}
      </EntranceFrame>
    </FormProvider>
  );
}
