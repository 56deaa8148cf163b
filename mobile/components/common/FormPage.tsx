import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { Button } from './Button';
import { confirm } from './Dialog';
import { Page, type PageProps } from './Page';
import { Text } from './Text';

/** Why a form was not saved, where the cause is not one of its fields. */
export function FormError() {
  const message = useFormState().errors.root?.message;
  return message ? (
    <Text role="alert" size="small" tone="red" className="text-center">
      {message}
    </Text>
  ) : null;
}

/** Asks before a changed form is left. */
export function LeaveGuard({ isSaving }: { isSaving(): boolean }) {
  const navigation = useNavigation();
  const { dirtyFields } = useFormState();
  usePreventRemove(Object.keys(dirtyFields).length > 0, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      body: t('common.discardBody'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    };
    if (isSaving() || (await confirm(question))) navigation.dispatch(data.action);
  });
  return null;
}

interface Props<Input extends FieldValues, Output> extends Omit<PageProps, 'footer'> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel?: string;
  onSubmit(): Promise<void>;
  /** Goes under the main button. */
  footer?: ReactNode;
}

/** A form with its one main button. Leaving it with unsaved changes asks first. */
export function FormPage<Input extends FieldValues, Output>({
  form,
  submitLabel = t('common.save'),
  onSubmit,
  footer,
  children,
  ...page
}: Props<Input, Output>) {
  const isSaving = useRef(false);
  async function submit() {
    isSaving.current = true;
    await onSubmit().finally(() => (isSaving.current = false));
  }
  return (
    <FormProvider {...form}>
      <LeaveGuard isSaving={() => isSaving.current} />
      <Page
        {...page}
        footer={
          <>
            <FormError />
            <Button label={submitLabel} onPress={submit} />
            {footer}
          </>
        }
      >
        {children}
      </Page>
    </FormProvider>
  );
}
