import * as inputs from '@sales-crm/core/changes/inputs';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { showDone } from '../../store/toasts';
import { TextField } from '../common/fields/TextField';
import { FormSheet } from '../common/FormSheet';
import { useForm } from '../common/useForm';

const commentInput = z.object({ notes: inputs.requiredText('Comment', inputs.NOTE_LIMIT) });

interface Props {
  dealId: string;
  dealTitle: string;
  ownerName: string;
  onClose(): void;
}

/** A note on a colleague's deal, of which the server tells her. */
export function CommentSheet({ dealId, dealTitle, ownerName, onClose }: Props) {
  const { form, submit } = useForm(commentInput, { notes: '' });
  const send = submit(async ({ notes }) => {
    await save('activities', {
      type: 'note',
      title: t('oversight.comment.text'),
      notes,
      relatedType: 'deal',
      relatedId: dealId,
    });
    onClose();
    showDone(t('oversight.comment.sent'));
  });
  return (
    <FormSheet
      title={dealTitle}
      form={form}
      writtenIn="notes"
      submitLabel={t('oversight.comment.send')}
      onSubmit={send}
      onClose={onClose}
    >
      <TextField
        name="notes"
        kind="notes"
        label={t('oversight.comment.text')}
        hint={t('oversight.comment.hint', { name: ownerName })}
        autoFocus
      />
    </FormSheet>
  );
}
