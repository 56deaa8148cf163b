import { t } from '../../i18n/i18n';
import { signOut } from '../../store/session';
import { useAppSelector } from '../../store/store';
import { confirm } from '../common/Dialog';

/** Signs out, asking first if that would lose edits. */
export function useSignOut() {
  const unsent = useAppSelector(({ sync }) => sync.waiting + sync.failed);
  return async () => {
    const question = {
      title: t('menu.unsentTitle'),
      body: t('menu.unsentBody', { count: unsent }),
      confirmLabel: t('menu.signOut'),
      destructive: true,
    };
    if (unsent === 0 || (await confirm(question))) await signOut();
  };
}
