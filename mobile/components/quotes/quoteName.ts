import type { Row } from '@sales-crm/core/database/tables';
import { t } from '../../i18n/i18n';

/** Its number, which it has once the server has saved it. */
export const quoteName = ({ number, kind }: Pick<Row<'quotes'>, 'number' | 'kind'>) =>
  number ?? t(`quotes.newOfKind.${kind}`);
