import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { RelatedType } from '@sales-crm/core/activities/schema';

export type TabName = 'Today' | 'Leads' | 'Pipeline' | 'Quotes' | 'Customers';

type Existing = { id: string };
type NewOrExisting<Preset = unknown> = ({ id?: string } & Partial<Preset>) | undefined;
type Linked = { relatedType: RelatedType; relatedId: string };

/** Every screen above the tabs, with what it is opened with. Values are text, since each is also part of a link. */
export type Routes = {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Menu: undefined;

  // Leads and contact
  Lead: Existing;
  LeadForm: NewOrExisting;
  ConvertLead: Existing;
  PhoneContacts: undefined;
  Search: undefined;
  Templates: undefined;
  TemplateForm: NewOrExisting;

  // Customers
  Customer: Existing;
  CustomerForm: NewOrExisting;
  Contact: Existing;
  ContactForm: NewOrExisting<{ accountId: string }>;
  LogActivity: NewOrExisting<Linked>;
  FieldHistory: Existing & { table: 'leads' | 'accounts' | 'deals' };
  Merge: Existing & { table: 'leads' | 'accounts' };
  CustomFields: undefined;
  RecentlyDeleted: undefined;

  // Deals
  Deal: Existing;
  DealForm: NewOrExisting<{ accountId: string }>;
  Stages: undefined;

  // Quotes and products
  Quote: Existing;
  NewQuote: { accountId?: string; dealId?: string } | undefined;
  QuoteDetails: Existing;
  Products: undefined;
  ProductForm: NewOrExisting;
  CompanyProfile: undefined;

  // Oversight
  Rep: Existing;
  Reports: undefined;
  ReportRecords: { figure: string; scope: string; period: string; offset: string; part?: string };
  Approvals: { scope: string } | undefined;
  Targets: { scope: string; month?: string } | undefined;
  PipelineChanges: undefined;
  Losses: undefined;

  // The day's work
  TaskForm: NewOrExisting<Linked & { type: 'task' | 'meeting'; userId: string }>;
  Notifications: undefined;
  Cases: undefined;
  Case: Existing;
  CaseForm: NewOrExisting<{ accountId: string }>;
  CheckIn: undefined;
  LocationSharing: undefined;

  // Import and export
  ImportExport: undefined;
  Import: Existing;

  // Team, settings and sync
  Settings: undefined;
  Profile: undefined;
  Password: undefined;
  Organisation: undefined;
  Team: undefined;
  Member: Existing;
  Sync: undefined;
};

export type StackName = Exclude<keyof Routes, 'Tabs'>;

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
