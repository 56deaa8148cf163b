import type { StackName, TabName } from './routes';

/** The app's table of contents: each screen's link, which in a browser follows `/app/`. */
export const tabLinks: Record<TabName, string> = {
  Today: 'today',
  Leads: 'leads',
  Pipeline: 'pipeline',
  Quotes: 'quotes',
  Customers: 'customers',
};

export const stackLinks: Record<StackName, string> = {
  Menu: 'menu',

  // Leads and contact
  Lead: 'leads/:id',
  LeadForm: 'lead-form',
  ConvertLead: 'leads/:id/convert',
  PhoneContacts: 'phone-contacts',
  Search: 'search',
  Templates: 'templates',
  TemplateForm: 'template-form',

  // Customers
  Customer: 'customers/:id',
  CustomerForm: 'customer-form',
  Contact: 'contacts/:id',
  ContactForm: 'contact-form',
  LogActivity: 'log-activity',
  FieldHistory: 'history/:table/:id',
  Merge: 'merge/:table/:id',
  CustomFields: 'custom-fields',
  RecentlyDeleted: 'recently-deleted',

  // Deals
  Deal: 'deals/:id',
  DealForm: 'deal-form',
  Stages: 'stages',

  // Quotes and products
  Quote: 'quotes/:id',
  NewQuote: 'new-quote',
  QuoteDetails: 'quotes/:id/details',
  Products: 'products',
  ProductForm: 'product-form',
  CompanyProfile: 'company-profile',

  // Oversight
  Rep: 'rep/:id',
  Reports: 'reports',
  ReportRecords: 'report-records',
  Approvals: 'approvals',
  Targets: 'targets',
  PipelineChanges: 'what-changed',
  Losses: 'why-we-lose',

  // The day's work
  TaskForm: 'task',
  Notifications: 'notifications',
  Cases: 'cases',
  Case: 'cases/:id',
  CaseForm: 'case-form',
  CheckIn: 'check-in',
  LocationSharing: 'location-sharing',

  // Import and export
  ImportExport: 'import-export',
  Import: 'imports/:id',

  // Team, settings and sync
  Settings: 'settings',
  Profile: 'profile',
  Password: 'password',
  Organisation: 'organisation',
  Team: 'team',
  Member: 'member/:id',
  Sync: 'sync',
};
