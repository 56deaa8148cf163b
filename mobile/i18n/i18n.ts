import i18next from 'i18next';
import { auth } from './en/auth';
import { cases } from './en/cases';
import { common } from './en/common';
import { contact } from './en/contact';
import { customFields } from './en/customFields';
import { customers } from './en/customers';
import { deals } from './en/deals';
import { leads } from './en/leads';
import { location } from './en/location';
import { menu } from './en/menu';
import { notifications } from './en/notifications';
import { oversight } from './en/oversight';
import { products } from './en/products';
import { quotes } from './en/quotes';
import { reports } from './en/reports';
import { search } from './en/search';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { tasks } from './en/tasks';
import { team } from './en/team';
import { timeline } from './en/timeline';
import { today } from './en/today';
import { transfer } from './en/transfer';

const translation = {
  auth,
  cases,
  common,
  contact,
  customFields,
  customers,
  deals,
  leads,
  location,
  menu,
  notifications,
  oversight,
  products,
  quotes,
  reports,
  search,
  settings,
  sync,
  tasks,
  team,
  timeline,
  today,
  transfer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// Strings are drawn as text, never as markup. A user's own text is never searched for placeholders.
void i18next.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export const { t } = i18next;
