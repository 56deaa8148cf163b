import type { ComponentType } from 'react';
import { CaseFormScreen } from '../components/cases/CaseFormScreen';
import { CaseListScreen } from '../components/cases/CaseListScreen';
import { CaseScreen } from '../components/cases/CaseScreen';
import { adminOnly } from '../components/common/adminOnly';
import { TemplateFormScreen } from '../components/contact/TemplateFormScreen';
import { TemplatesScreen } from '../components/contact/TemplatesScreen';
import { CustomFieldsScreen } from '../components/customFields/CustomFieldsScreen';
import { ContactFormScreen } from '../components/customers/ContactFormScreen';
import { ContactScreen } from '../components/customers/ContactScreen';
import { CustomerFormScreen } from '../components/customers/CustomerFormScreen';
import { CustomerListScreen } from '../components/customers/CustomerListScreen';
import { CustomerScreen } from '../components/customers/CustomerScreen';
import { DealFormScreen } from '../components/deals/DealFormScreen';
import { DealScreen } from '../components/deals/DealScreen';
import { PipelineScreen } from '../components/deals/PipelineScreen';
import { FieldHistoryScreen } from '../components/history/FieldHistoryScreen';
import { RecentlyDeletedScreen } from '../components/history/RecentlyDeletedScreen';
import { ConvertLeadScreen } from '../components/leads/ConvertLeadScreen';
import { LeadFormScreen } from '../components/leads/LeadFormScreen';
import { LeadListScreen } from '../components/leads/LeadListScreen';
import { LeadScreen } from '../components/leads/LeadScreen';
import { PhoneContactsScreen } from '../components/leads/PhoneContactsScreen';
import { CheckInScreen } from '../components/location/CheckInScreen';
import { LocationSharingScreen } from '../components/location/LocationSharingScreen';
import { MenuScreen } from '../components/menu/MenuScreen';
import { MergeScreen } from '../components/merge/MergeScreen';
import { NotificationsScreen } from '../components/notifications/NotificationsScreen';
import { ApprovalsScreen } from '../components/oversight/ApprovalsScreen';
import { ChangesScreen } from '../components/oversight/ChangesScreen';
import { LossesScreen } from '../components/oversight/LossesScreen';
import { RepScreen } from '../components/oversight/RepScreen';
import { TargetsScreen } from '../components/oversight/TargetsScreen';
import { ProductFormScreen } from '../components/products/ProductFormScreen';
import { ProductListScreen } from '../components/products/ProductListScreen';
import { CompanyProfileScreen } from '../components/quotes/CompanyProfileScreen';
import { NewQuoteScreen } from '../components/quotes/NewQuoteScreen';
import { QuoteDetailsScreen } from '../components/quotes/QuoteDetailsScreen';
import { QuoteListScreen } from '../components/quotes/QuoteListScreen';
import { QuoteScreen } from '../components/quotes/QuoteScreen';
import { RecordsScreen } from '../components/reports/RecordsScreen';
import { ReportsScreen } from '../components/reports/ReportsScreen';
import { SearchScreen } from '../components/search/SearchScreen';
import { OrganisationScreen } from '../components/settings/OrganisationScreen';
import { PasswordScreen } from '../components/settings/PasswordScreen';
import { OwnDetailsScreen } from '../components/settings/OwnDetailsScreen';
import { SettingsScreen } from '../components/settings/SettingsScreen';
import { StagesScreen } from '../components/stages/StagesScreen';
import { SyncScreen } from '../components/sync/SyncScreen';
import { TaskFormScreen } from '../components/tasks/TaskFormScreen';
import { MemberScreen } from '../components/team/MemberScreen';
import { TeamScreen } from '../components/team/TeamScreen';
import { LogActivityScreen } from '../components/timeline/LogActivityScreen';
import { ImportExportScreen } from '../components/transfer/ImportExportScreen';
import { ImportScreen } from '../components/transfer/ImportScreen';
import type { ScreenProps, StackName, TabName } from './routes';

type Screens = Record<Exclude<TabName, 'Today'>, ComponentType> & {
  [Name in StackName]: ComponentType<ScreenProps<Name>>;
};

/** Every screen but Today. A browser loads these once Today is showing. */
export const screens: Screens = {
  Leads: LeadListScreen,
  Pipeline: PipelineScreen,
  Quotes: QuoteListScreen,
  Customers: CustomerListScreen,

  Menu: MenuScreen,

  // Leads and contact
  Lead: LeadScreen,
  LeadForm: LeadFormScreen,
  ConvertLead: ConvertLeadScreen,
  PhoneContacts: PhoneContactsScreen,
  Search: SearchScreen,
  Templates: adminOnly(TemplatesScreen),
  TemplateForm: adminOnly(TemplateFormScreen),

  // Customers
  Customer: CustomerScreen,
  CustomerForm: CustomerFormScreen,
  Contact: ContactScreen,
  ContactForm: ContactFormScreen,
  LogActivity: LogActivityScreen,
  FieldHistory: FieldHistoryScreen,
  Merge: MergeScreen,
  CustomFields: adminOnly(CustomFieldsScreen),
  RecentlyDeleted: RecentlyDeletedScreen,

  // Deals
  Deal: DealScreen,
  DealForm: DealFormScreen,
  Stages: adminOnly(StagesScreen),

  // Quotes and products
  Quote: QuoteScreen,
  NewQuote: NewQuoteScreen,
  QuoteDetails: QuoteDetailsScreen,
  Products: adminOnly(ProductListScreen),
  ProductForm: adminOnly(ProductFormScreen),
  CompanyProfile: adminOnly(CompanyProfileScreen),

  // Oversight
  Rep: RepScreen,
  Reports: ReportsScreen,
  ReportRecords: RecordsScreen,
  Approvals: ApprovalsScreen,
  Targets: TargetsScreen,
  PipelineChanges: ChangesScreen,
  Losses: LossesScreen,

  // The day's work
  TaskForm: TaskFormScreen,
  Notifications: NotificationsScreen,
  Cases: CaseListScreen,
  Case: CaseScreen,
  CaseForm: CaseFormScreen,
  CheckIn: CheckInScreen,
  LocationSharing: LocationSharingScreen,

  // Import and export
  ImportExport: ImportExportScreen,
  Import: ImportScreen,

  // Team, settings and sync
  Settings: SettingsScreen,
  Profile: OwnDetailsScreen,
  Password: PasswordScreen,
  Organisation: adminOnly(OrganisationScreen),
  Team: TeamScreen,
  Member: MemberScreen,
  Sync: SyncScreen,
};
