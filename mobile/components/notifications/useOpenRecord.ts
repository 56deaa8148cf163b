import { useNavigation } from '@react-navigation/native';
import type { PushMessage } from '@sales-crm/core/changes/Change';
import type { TableName } from '@sales-crm/core/database/tables';
import { useCallback } from 'react';

const SCREENS: Partial<Record<TableName, 'Lead' | 'Customer' | 'Deal' | 'Quote' | 'Case' | 'TaskForm' | 'Rep'>> = {
  leads: 'Lead',
  accounts: 'Customer',
  deals: 'Deal',
  quotes: 'Quote',
  cases: 'Case',
  activities: 'TaskForm',
  users: 'Rep',
};

/** Opens the record that a message or a link names. One that names none leads nowhere. */
export function useOpenRecord() {
  const navigation = useNavigation();
  return useCallback(
    ({ table, id }: PushMessage['data']) => {
      const screen = table && SCREENS[table];
      if (screen && id) navigation.navigate(screen, { id });
    },
    [navigation],
  );
}
