import * as inputs from '@sales-crm/core/changes/inputs';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { showDone } from '../../store/toasts';
import { Button } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { FormError } from '../common/FormPage';
import { Sheet } from '../common/Sheet';
import { useForm } from '../common/useForm';

const commentInput = z.object({ notes: inputs.requiredText('Comment', inputs.NOTE_LIMIT) });

interface Props {
  dealId: string;
  dealTitle: string;
  ownerName: string;
  /** What was typed when the sheet was last closed unsent. */
  draft: string;
  onClose(draft: string): void;
}

/** A note on a colleague's deal, of which the server tells her. */
export function CommentSheet({ dealId, dealTitle, ownerName, draft, onClose }: Props) {
  const { form, submit } = useForm(commentInput, { notes: draft });
  const send = submit(async ({ notes }) => {
    await save('activities', {
      type: 'note',
      title: t('oversight.comment.text'),
      notes,
      relatedType: 'deal',
      relatedId: dealId,
    });
    onClose('');
    showDone(t('oversight.comment.sent'));
  });
  return (
    <FormProvider {...form}>
      <Sheet
        title={dealTitle}
        onClose={() => onClose(form.getValues('notes'))}
        footer={
          <>
            <FormError />
            <Button label={t('oversight.comment.send')} onPress={send} />
          </>
        }
      >
        <TextField
          name="notes"
          kind="notes"
          label={t('oversight.comment.text')}
          hint={t('oversight.comment.hint', { name: ownerName })}
          autoFocus
        />
      </Sheet>
    </FormProvider>
  );
}
