import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { markReadAbout } from '../../store/inbox';
import { showDone } from '../../store/toasts';

export async function completeTask(id: string) {
  await save('activities', { done: true }, id);
  await markReadAbout(id);
  showDone(t('tasks.done'), () => save('activities', { done: false }, id));
}
