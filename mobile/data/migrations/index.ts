import { createOutbox } from './001-outbox';

/** The phone's own tables. A released migration is never edited. */
export const phoneMigrations = {
  '001': createOutbox,
};
