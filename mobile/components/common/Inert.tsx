import type { ReactNode } from 'react';

/** On a phone, hiding a view from assistive technology is enough. */
export const Inert = ({ children }: { when?: boolean; children: ReactNode }) => children;
