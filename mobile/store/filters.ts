import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useMemo } from 'react';
import { filtersSlice } from './slices';
import { reduxStore, useAppSelector } from './store';

const KEY = 'filters';

export async function restoreFilters() {
  reduxStore.dispatch(
    filtersSlice.actions.replaced(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') as Record<string, object>),
  );
}

export async function forgetFilters() {
  reduxStore.dispatch(filtersSlice.actions.replaced({}));
  await AsyncStorage.removeItem(KEY);
}

/** A list's filters, sort and view, remembered across restarts. `defaults` must be a constant. */
export function useFilters<Values extends object>(list: string, defaults: Values) {
  const chosen = useAppSelector((state) => state.filters[list]);
  const change = useCallback(
    (values: Partial<Values>) => {
      reduxStore.dispatch(filtersSlice.actions.changed({ list, values }));
      void AsyncStorage.setItem(KEY, JSON.stringify(reduxStore.getState().filters));
    },
    [list],
  );
  return [useMemo(() => ({ ...defaults, ...chosen }), [defaults, chosen]), change] as const;
}
