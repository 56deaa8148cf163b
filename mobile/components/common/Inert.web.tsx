import type { ReactNode } from 'react';

const noBox = { display: 'contents' };

/** Keeps the Tab key out of a drawing. */
export const Inert = ({ children }: { children: ReactNode }) => (
  <div inert style={noBox}>
    {children}
  </div>
);
