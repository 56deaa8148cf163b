import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

const noBox = { display: 'contents' };

/** A covered screen stays in the page, where the Tab key would otherwise still reach its controls. */
export function InertWhileCovered({ children }: { children: ReactNode }) {
  return (
    <div inert={!useIsFocused()} style={noBox}>
      {children}
    </div>
  );
}
