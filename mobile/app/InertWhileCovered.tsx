import type { ReactNode } from 'react';

/** On a phone, the navigator already puts a covered screen out of reach. */
export const InertWhileCovered = ({ children }: { children: ReactNode }) => children;
