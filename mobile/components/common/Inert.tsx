import type { ReactNode } from 'react';

/** On a phone, hiding a view from assistive technology is enough. */
export const Inert = ({ children }: { children: ReactNode }) => children;
