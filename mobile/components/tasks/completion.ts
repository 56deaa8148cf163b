import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { showDone } from '../../store/toasts';

export async function completeTask(id: string) {
  await save('activities', { done: true }, id);
  showDone(t('tasks.done'), () => save('activities', { done: false }, id));
}
