import type { ReactNode } from 'react';

const noBox = { display: 'contents' };

/** Keeps the Tab key out of something that stays in the page, such as a covered screen or a drawing. */
export const Inert = ({ when = true, children }: { when?: boolean; children: ReactNode }) => (
  <div inert={when} style={noBox}>
    {children}
  </div>
);
