import type { ComponentType } from 'react';
import { MenuScreen } from '../components/menu/MenuScreen';
import type { Routes, ScreenProps, TabName } from './routes';

// Leads and contact
import { TemplateFormScreen } from '../components/contact/TemplateFormScreen';
import { TemplatesScreen } from '../components/contact/TemplatesScreen';
import { ConvertLeadScreen } from '../components/leads/ConvertLeadScreen';
import { LeadFormScreen } from '../components/leads/LeadFormScreen';
import { LeadListScreen } from '../components/leads/LeadListScreen';
import { LeadScreen } from '../components/leads/LeadScreen';
import { PhoneContactsScreen } from '../components/leads/PhoneContactsScreen';
import { SearchScreen } from '../components/search/SearchScreen';

// Customers
import { CustomFieldsScreen } from '../components/customFields/CustomFieldsScreen';
import { ContactScreen } from '../components/customers/ContactScreen';
import { ContactFormScreen } from '../components/customers/ContactFormScreen';
import { CustomerScreen } from '../components/customers/CustomerScreen';
import { CustomerFormScreen } from '../components/customers/CustomerFormScreen';
import { CustomerListScreen } from '../components/customers/CustomerListScreen';
import { FieldHistoryScreen } from '../components/history/FieldHistoryScreen';
import { RecentlyDeletedScreen } from '../components/history/RecentlyDeletedScreen';
import { MergeScreen } from '../components/merge/MergeScreen';
import { LogActivityScreen } from '../components/timeline/LogActivityScreen';

// Deals
import { DealFormScreen } from '../components/deals/DealFormScreen';
import { DealScreen } from '../components/deals/DealScreen';
import { PipelineScreen } from '../components/deals/PipelineScreen';
import { StagesScreen } from '../components/stages/StagesScreen';

// Quotes and products
import { ProductFormScreen } from '../components/products/ProductFormScreen';
import { ProductListScreen } from '../components/products/ProductListScreen';
import { CompanyProfileScreen } from '../components/quotes/CompanyProfileScreen';
import { NewQuoteScreen } from '../components/quotes/NewQuoteScreen';
import { QuoteDetailsScreen } from '../components/quotes/QuoteDetailsScreen';
import { QuoteListScreen } from '../components/quotes/QuoteListScreen';
import { QuoteScreen } from '../components/quotes/QuoteScreen';

// Oversight
import { ApprovalsScreen } from '../components/oversight/ApprovalsScreen';
import { ChangesScreen } from '../components/oversight/ChangesScreen';
import { LossesScreen } from '../components/oversight/LossesScreen';
import { RepScreen } from '../components/oversight/RepScreen';
import { TargetsScreen } from '../components/oversight/TargetsScreen';
import { RecordsScreen } from '../components/reports/RecordsScreen';
import { ReportsScreen } from '../components/reports/ReportsScreen';

// The day's work
import { CaseFormScreen } from '../components/cases/CaseFormScreen';
import { CaseListScreen } from '../components/cases/CaseListScreen';
import { CaseScreen } from '../components/cases/CaseScreen';
import { CheckInScreen } from '../components/location/CheckInScreen';
import { LocationSharingScreen } from '../components/location/LocationSharingScreen';
import { NotificationsScreen } from '../components/notifications/NotificationsScreen';
import { TaskFormScreen } from '../components/tasks/TaskFormScreen';
import { TodayScreen } from '../components/today/TodayScreen';

// Import and export
import { ImportExportScreen } from '../components/transfer/ImportExportScreen';
import { ImportScreen } from '../components/transfer/ImportScreen';

// Team, settings and sync
import { SettingsScreen } from '../components/settings/SettingsScreen';
import { ProfileScreen } from '../components/settings/ProfileScreen';
import { PasswordScreen } from '../components/settings/PasswordScreen';
import { OrganisationScreen } from '../components/settings/OrganisationScreen';
import { TeamScreen } from '../components/team/TeamScreen';
import { MemberScreen } from '../components/team/MemberScreen';
import { SyncScreen } from '../components/sync/SyncScreen';

type Entry<Props> = [path: string, screen: ComponentType<Props>];

/** The app's table of contents: each screen with its link, which in a browser follows `/app/`. */
export const tabs: Partial<Record<TabName, Entry<object>>> = {
  Today: ['today', TodayScreen],

  Leads: ['leads', LeadListScreen],

  Pipeline: ['pipeline', PipelineScreen],

  // Quotes
  Quotes: ['quotes', QuoteListScreen],

  Customers: ['customers', CustomerListScreen],
};

export const screens: { [Name in Exclude<keyof Routes, 'Tabs'>]?: Entry<ScreenProps<Name>> } = {
  Menu: ['menu', MenuScreen],

  // Leads and contact
  Lead: ['leads/:id', LeadScreen],
  LeadForm: ['lead-form', LeadFormScreen],
  ConvertLead: ['leads/:id/convert', ConvertLeadScreen],
  PhoneContacts: ['phone-contacts', PhoneContactsScreen],
  Search: ['search', SearchScreen],
  Templates: ['templates', TemplatesScreen],
  TemplateForm: ['template-form', TemplateFormScreen],

  // Customers
  Customer: ['customers/:id', CustomerScreen],
  CustomerForm: ['customer-form', CustomerFormScreen],
  Contact: ['contacts/:id', ContactScreen],
  ContactForm: ['contact-form', ContactFormScreen],
  LogActivity: ['log-activity', LogActivityScreen],
  FieldHistory: ['history/:table/:id', FieldHistoryScreen],
  Merge: ['merge/:table/:id', MergeScreen],
  CustomFields: ['custom-fields', CustomFieldsScreen],
  RecentlyDeleted: ['recently-deleted', RecentlyDeletedScreen],

  // Deals
  Deal: ['deals/:id', DealScreen],
  DealForm: ['deal-form', DealFormScreen],
  Stages: ['stages', StagesScreen],

  // Quotes and products
  Quote: ['quotes/:id', QuoteScreen],
  NewQuote: ['new-quote', NewQuoteScreen],
  QuoteDetails: ['quotes/:id/details', QuoteDetailsScreen],
  Products: ['products', ProductListScreen],
  ProductForm: ['product-form', ProductFormScreen],
  CompanyProfile: ['company-profile', CompanyProfileScreen],

  // Oversight
  Rep: ['rep/:id', RepScreen],
  Reports: ['reports', ReportsScreen],
  ReportRecords: ['report-records', RecordsScreen],
  Approvals: ['approvals', ApprovalsScreen],
  Targets: ['targets', TargetsScreen],
  PipelineChanges: ['what-changed', ChangesScreen],
  Losses: ['why-we-lose', LossesScreen],

  // The day's work
  TaskForm: ['task', TaskFormScreen],
  Notifications: ['notifications', NotificationsScreen],
  Cases: ['cases', CaseListScreen],
  Case: ['cases/:id', CaseScreen],
  CaseForm: ['case-form', CaseFormScreen],
  CheckIn: ['check-in', CheckInScreen],
  LocationSharing: ['location-sharing', LocationSharingScreen],

  // Import and export
  ImportExport: ['import-export', ImportExportScreen],
  Import: ['imports/:id', ImportScreen],

  // Team, settings and sync
  Settings: ['settings', SettingsScreen],
  Profile: ['profile', ProfileScreen],
  Password: ['password', PasswordScreen],
  Organisation: ['organisation', OrganisationScreen],
  Team: ['team', TeamScreen],
  Member: ['member/:id', MemberScreen],
  Sync: ['sync', SyncScreen],
};
