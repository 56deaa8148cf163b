import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';

/** The tick at the end of a row that can be picked. */
export const SelectMark = ({ label, checked, onPress }: { label: string; checked: boolean; onPress(): unknown }) => (
  <Tap
    role="checkbox"
    aria-label={label}
    aria-checked={checked}
    onPress={onPress}
    className="h-11 w-11 items-center justify-center"
  >
    <Icon name={checked ? 'check-circle' : 'circle'} size={24} color={checked ? 'brand' : 'quiet'} />
  </Tap>
);

export const toggled = (ids: readonly string[], id: string) =>
  ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];
