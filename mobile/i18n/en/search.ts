export const search = {
  title: 'Search',
  hint: 'Name, phone, e-mail or quote',
  start: 'Find anything',
  startHint: 'Leads, customers, contacts, deals and quotes. Paste a phone number to see whose it is.',
  kinds: { accounts: 'Customers', contacts: 'Contacts', leads: 'Leads', deals: 'Deals', quotes: 'Quotes' },
  seeAll: 'See all',
} as const;
