import { invitation, type IssuedCode } from '@sales-crm/core/team/credentials';
import { useState } from 'react';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { createInvite } from '../../store/team';
import { FormSheet } from '../common/FormSheet';
import { useForm } from '../common/useForm';
import { CodeSheet } from './CodeSheet';
import { PositionFields } from './PositionFields';

export function InviteSheet({ onClose }: { onClose(): void }) {
  const { user } = useViewer();
  const [issued, setIssued] = useState<IssuedCode>();
  const { form, submit } = useForm(invitation, { role: 'rep', managerId: user.role === 'admin' ? null : user.id });
  if (issued) return <CodeSheet kind="invite" issued={issued} onClose={onClose} />;
  return (
    <FormSheet
      title={t('team.invite')}
      form={form}
      submitLabel={t('team.createCode')}
      onSubmit={submit(async (values) => setIssued(await createInvite(values)))}
      onClose={onClose}
    >
      <PositionFields />
    </FormSheet>
  );
}
