import { configureStore } from '@reduxjs/toolkit';
import { setAutoFreeze } from 'immer';
import { useSelector } from 'react-redux';
import { queries } from './queries';
import { filtersSlice, sessionSlice, syncSlice } from './slices';

// Freezing every query's rows would cost more than reading them.
setAutoFreeze(false);

export const reduxStore = configureStore({
  reducer: {
    session: sessionSlice.reducer,
    sync: syncSlice.reducer,
    filters: filtersSlice.reducer,
    queries: queries.reducer,
  },
  // Query functions and the viewer's maps travel in actions.
  middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }).concat(queries.middleware),
  // Answers that arrive together are drawn together.
  enhancers: (defaults) => defaults({ autoBatch: { type: 'timer', timeout: 0 } }),
});

export const useAppSelector = useSelector.withTypes<ReturnType<typeof reduxStore.getState>>();
