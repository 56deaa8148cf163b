import type { ReactNode } from 'react';

/** On a phone the navigator already hides a covered screen from assistive technology. */
export const WhileCovered = ({ children }: { children: ReactNode }) => children;
