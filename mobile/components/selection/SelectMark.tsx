import { ChoiceTick } from '../common/Icon';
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
    <ChoiceTick isChosen={checked} size={24} />
  </Tap>
);
