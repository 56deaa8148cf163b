import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

const shown = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
// Unlike `display: none`, this keeps a list's size and place.
const covered = { ...shown, contentVisibility: 'hidden' } as const;

/** A covered screen stays in the page. This keeps the Tab key out of it, and spares the browser styling it. */
export function WhileCovered({ children }: { children: ReactNode }) {
  const isCovered = !useIsFocused();
  return (
    <div inert={isCovered} style={isCovered ? covered : shown}>
      {children}
    </div>
  );
}
