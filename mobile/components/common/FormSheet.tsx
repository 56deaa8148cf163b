import { useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { Button } from './Button';
import { FormError } from './FormPage';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** The field in which the user writes. Closing the sheet with it changed asks first. */
  writtenIn?: Path<Input>;
  submitLabel?: string;
  destructive?: boolean;
  /** Goes under the main button. */
  footer?: ReactNode;
  onSubmit(): Promise<void>;
  onClose(): unknown;
  children: ReactNode;
}

/** A short form in a sheet, with its one main button. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  writtenIn,
  submitLabel = t('common.save'),
  destructive,
  footer,
  onSubmit,
  onClose,
  children,
}: Props<Input, Output>) {
  const [written] = useState(() => writtenIn && form.getValues(writtenIn));
  const [isLeaving, setLeaving] = useState(false);
  const close = () => (writtenIn && form.getValues(writtenIn) !== written ? setLeaving(true) : void onClose());
  const buttons = (
    <>
      <FormError />
      {isLeaving && (
        <Text role="alert" size="small" className="text-center">
          {t('common.discardBody')}
        </Text>
      )}
      <Button label={submitLabel} kind={destructive ? 'danger' : 'main'} onPress={onSubmit} />
      {isLeaving ? <Button label={t('common.discard')} kind="link" onPress={onClose} /> : footer}
    </>
  );
  return (
    <FormProvider {...form}>
      <Sheet title={title} footer={buttons} onClose={close}>
        {children}
      </Sheet>
    </FormProvider>
  );
}
