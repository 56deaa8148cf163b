import { del, get, set } from 'idb-keyval';

const KEY = 'session';

export const vault = {
  read: async () => (await get<string>(KEY)) ?? null,
  write: (value: string) => set(KEY, value),
  clear: () => del(KEY),
};
