import { readNote, writeNote } from '../data/notes';
import { queries } from './queries';
import { reduxStore } from './store';
import { currentWorkspace } from './workspace';

const { useNoteQuery, util } = queries.enhanceEndpoints({ addTagTypes: ['note'] }).injectEndpoints({
  endpoints: (build) => ({
    note: build.query<unknown, { args: string }>({
      queryFn: async ({ args }) => ({ data: await readNote(currentWorkspace().store.db, args) }),
      providesTags: (_, __, { args }) => [{ type: 'note', id: args }],
    }),
  }),
});

/** A small value that is kept on this phone, outside sync, until its user signs out. */
export function defineNote<Value>(name: string, initial: Value) {
  return {
    read: async () => (await readNote<Value>(currentWorkspace().store.db, name)) ?? initial,

    /** Changes the value in one transaction, so that two callers cannot overwrite each other. */
    async update(alter: (value: Value) => Value) {
      const { db } = currentWorkspace().store;
      const hasChanged = await db.transaction().execute(async (transaction) => {
        const before = (await readNote<Value>(transaction, name)) ?? initial;
        const after = alter(before);
        const differs = JSON.stringify(after) !== JSON.stringify(before);
        if (differs) await writeNote(transaction, name, after);
        return differs;
      });
      if (hasChanged) reduxStore.dispatch(util.invalidateTags([{ type: 'note', id: name }]));
    },

    useValue: () => (useNoteQuery({ args: name }).data as Value | null | undefined) ?? initial,
  };
}
