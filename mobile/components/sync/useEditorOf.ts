import { useNavigation } from '@react-navigation/native';
import type { AnyRow, TableName } from '@sales-crm/core/database/tables';

/** Opens the screen on which a record is changed. Null where the record has left this phone or has no such screen. */
export function useEditorOf(table: TableName, record: AnyRow | null | undefined) {
  const { navigate } = useNavigation();
  if (!record || record.deletedAt) return null;
  const { id } = record;
  const isPlanned = record.type === 'task' || record.type === 'meeting';
  const editors: Partial<Record<TableName, () => void>> = {
    leads: () => navigate('LeadForm', { id }),
    accounts: () => navigate('CustomerForm', { id }),
    contacts: () => navigate('ContactForm', { id }),
    deals: () => navigate('DealForm', { id }),
    quotes: () => navigate('Quote', { id }),
    cases: () => navigate('CaseForm', { id }),
    caseComments: () => navigate('Case', { id: record.caseId as string }),
    activities: () => (isPlanned ? navigate('TaskForm', { id }) : navigate('LogActivity', { id })),
    users: () => navigate('Member', { id }),
    organisations: () => navigate('Organisation'),
    products: () => navigate('ProductForm', { id }),
    stages: () => navigate('Stages'),
    templates: () => navigate('TemplateForm', { id }),
    customFields: () => navigate('CustomFields'),
  };
  return editors[table] ?? null;
}
