import { t } from '../../i18n/i18n';
import { SelectMark } from './SelectMark';

export interface Selectable {
  /** Undefined unless the list is selecting. */
  isSelected: boolean | undefined;
  /** Undefined for a row that cannot be picked. */
  onToggle: ((id: string) => void) | undefined;
}

/** Goes last on a `RowCard`: holding the row starts a selection, and while one lasts a tap picks the row. */
export function selectable(id: string, name: string, { isSelected, onToggle }: Selectable) {
  const toggle = onToggle && (() => onToggle(id));
  if (isSelected === undefined) return { onLongPress: toggle };
  return {
    selected: isSelected,
    action: toggle && <SelectMark label={t('common.selection.pick', { name })} checked={isSelected} onPress={toggle} />,
    // The tap opens nothing, so there is nothing to read ahead.
    onPressIn: undefined,
    onPress: () => toggle?.(),
    onLongPress: toggle,
  };
}
