import { invitation, type IssuedCode } from '@sales-crm/core/team/credentials';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { createInvite } from '../../store/team';
import { Button } from '../common/Button';
import { FormError } from '../common/FormPage';
import { Sheet } from '../common/Sheet';
import { useForm } from '../common/useForm';
import { CodeSheet } from './CodeSheet';
import { PositionFields } from './PositionFields';

export function InviteSheet({ onClose }: { onClose(): void }) {
  const { user } = useViewer();
  const [issued, setIssued] = useState<IssuedCode>();
  const { form, submit } = useForm(invitation, { role: 'rep', managerId: user.role === 'admin' ? null : user.id });
  if (issued) return <CodeSheet kind="invite" issued={issued} onClose={onClose} />;
  return (
    <Sheet title={t('team.invite')} onClose={onClose}>
      <FormProvider {...form}>
        <PositionFields />
        <FormError />
        <Button
          label={t('team.createCode')}
          onPress={submit(async (values) => setIssued(await createInvite(values)))}
        />
      </FormProvider>
    </Sheet>
  );
}
