import { organisationInput } from '@sales-crm/core/team/schema';
import { useController } from 'react-hook-form';
import { Image, View } from 'react-native';
import { pickPicture } from '../../device/picture';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { Button } from '../common/Button';
import { ChipsField } from '../common/fields/ChoiceFields';
import { FieldFrame } from '../common/fields/FieldFrame';
import { DecimalField, TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { Text } from '../common/Text';
import { useRecordForm } from '../common/useForm';

const profileInput = organisationInput.pick({
  name: true,
  address: true,
  phone: true,
  email: true,
  taxNumber: true,
  taxRatePct: true,
  logo: true,
  quoteTerms: true,
  paperSize: true,
});
const paperOptions = profileInput.shape.paperSize.options.map((value) => ({ value, label: value }));
const logoSize = { width: 140, height: 56 };

function LogoField() {
  const { field, fieldState } = useController({ name: 'logo' });
  const logo = field.value as string | null;
  async function choose() {
    const picture = await pickPicture(['image/png', 'image/jpeg']);
    if (picture) field.onChange(picture);
  }
  return (
    <FieldFrame label={t('quotes.profile.logo')} hint={t('quotes.profile.logoHint')} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap items-center gap-3 py-1">
        {logo ? (
          <>
            <Image
              source={{ uri: logo }}
              accessibilityLabel={t('quotes.profile.logo')}
              resizeMode="contain"
              style={logoSize}
            />
            <Button label={t('quotes.profile.removeLogo')} kind="link" onPress={() => field.onChange(null)} />
          </>
        ) : (
          <Button label={t('quotes.profile.chooseLogo')} kind="outline" icon="image" onPress={choose} />
        )}
      </View>
    </FieldFrame>
  );
}

export function CompanyProfileScreen() {
  const { form, saveThen } = useRecordForm('organisations', profileInput, useViewer().org);
  return (
    <FormPage title={t('quotes.profile.title')} form={form} onSubmit={saveThen(useGoBack())}>
      <Text size="small" tone="quiet">
        {t('quotes.profile.hint')}
      </Text>
      <LogoField />
      <TextField name="name" label={t('quotes.profile.name')} kind="name" required />
      <TextField name="address" label={t('quotes.profile.address')} kind="notes" />
      <TextField name="phone" label={t('quotes.profile.phone')} kind="phone" />
      <TextField name="email" label={t('quotes.profile.email')} kind="email" />
      <TextField name="taxNumber" label={t('quotes.profile.taxNumber')} kind="code" />
      <DecimalField name="taxRatePct" label={t('settings.taxRate')} />
      <TextField
        name="quoteTerms"
        label={t('quotes.profile.terms')}
        hint={t('quotes.profile.termsHint')}
        kind="notes"
      />
      <ChipsField name="paperSize" label={t('quotes.profile.paperSize')} options={paperOptions} />
    </FormPage>
  );
}
