import { useNavigation } from '@react-navigation/native';
import type { Listed } from '@sales-crm/core/reports/records';

const SCREENS = { deals: 'Deal', leads: 'Lead', cases: 'Case', activities: 'TaskForm' } as const;
const LINKED_SCREENS = { deal: 'Deal', lead: 'Lead', case: 'Case', account: 'Customer' } as const;

/** Opens a row's record. Finished work is read on the timeline of the record that it is filed under. */
export function useOpenListed() {
  const navigation = useNavigation();
  return (row: Listed) =>
    row.table === 'activities' && row.done && row.relatedType && row.relatedId
      ? navigation.navigate(LINKED_SCREENS[row.relatedType], { id: row.relatedId })
      : navigation.navigate(SCREENS[row.table], { id: row.recordId });
}
