import { t } from '../../i18n/i18n';

export const none = { value: null, label: t('common.none') };
export const all = { value: null, label: t('common.all') };

/** A person, stage or contact as an option. */
export const named = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });
