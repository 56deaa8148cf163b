import { listCustomFields } from '@sales-crm/core/customFields/queries';
import type { Database, Row } from '@sales-crm/core/database/tables';
import type { ImportKind, ValueTopic } from '@sales-crm/core/transfer/contract';
import { fold } from '@sales-crm/core/text/search';

type FieldType = 'text' | 'code' | 'email' | 'list' | 'yesNo' | 'number' | 'money' | 'coordinate' | 'date' | ValueTopic;

/** Something that a column can fill. An export heads the column with its label. */
export interface Field {
  key: string;
  label: string;
  type: FieldType;
  /** The headers that mean it, best first, as `wordKey` gives them. */
  names: string[];
  /** Headers that mean it only in a list of people, where "Phone" is the person's and not the company's. */
  personal: string[];
  /** What becomes of several columns: the first filled one counts, or they are joined by this text. */
  several?: 'first' | ', ' | '\n' | ' ';
}

/** Fields that an import only joins into others. */
export const PARTS = new Set(
  'firstName middleName lastName phoneLabel addressExtra city region postcode country outcome discontinued'.split(' '),
);

/** What two headers or values must share to count as the same, whatever their case and punctuation. */
export const wordKey = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

const keysOf = (names: string) => names.split(',').map(wordKey).filter(Boolean);

const field = (
  key: string,
  label: string,
  type: FieldType,
  names = '',
  { personal = '', several }: { personal?: string; several?: Field['several'] } = {},
): Field => ({ key, label, type, names: [wordKey(label), ...keysOf(names)], personal: keysOf(personal), several });

const IDS = 'id, record id, source id, external id';
const COMPANY =
  'company, company name, account name, organization name, organisation name, organization, organisation, account, ' +
  'customer, customer name, client, client name, business name, organization 1 name, associated company, ' +
  'person organization, deal organization, firma, société, empresa';
const COMPANY_IDS = 'account id, company id, organization id, customer number, customer no, account number';
const PERSON = 'contact name, contact, contact person, person name, full name, lead name, ansprechpartner';
const JOB = 'job title, contact title, position, designation, organization title, organization 1 title, title';
const EMAIL =
  'email, email address, work email, email work, business email, person email work, person email, email 1 value, ' +
  'email 2 value, email 2 address, email home, person email home, email other, person email other, mail';
const PHONE =
  'phone, phone number, business phone, work phone, phone work, office phone, person phone work, person phone, ' +
  'telephone, tel, telefon, teléfono, phone 1 value, phone 2 value, phone 3 value, phone home, home phone, ' +
  'person phone home, phone other, person phone other';
const MOBILE =
  'mobile, mobile phone, mobile phone number, mobile number, phone mobile, person phone mobile, cell, cell phone';
const NOTES = 'notes, note, description, background, comments, comment';
const PEOPLE_ONLY = 'first name, last name, given name, family name, surname, person name, full name, vorname';

/** An address part as exports name it, alone or after one of their prefixes. */
const addressPart = (names: string) =>
  ['', 'billing', 'business', 'mailing', 'address 1', 'shipping']
    .flatMap((prefix) => names.split(',').map((name) => `${prefix} ${name}`))
    .join(',');

const first = { several: 'first' } as const;
const ownerNames =
  'owner email, lead owner, account owner, company owner, contact owner, deal owner, ' +
  'opportunity owner, person owner, organization owner, owner name, assigned to, sales rep, salesperson, owner id';
const owner = field('owner', 'Owner', 'owner', ownerNames);
const tags = field('tags', 'Tags', 'list', 'tag, labels');
const doNotContact = field('doNotContact', 'Do not contact', 'yesNo', 'do not call, email opt out, opted out', first);
const personParts = [
  field('firstName', 'First name', 'text', 'given name, person first name, contact first name, vorname, prénom'),
  field('middleName', 'Middle name', 'text', 'additional name'),
  field('lastName', 'Last name', 'text', 'surname, family name, person last name, contact last name, nachname'),
  field('phoneLabel', 'Label of a phone', 'text', [1, 2, 3].map((n) => `phone ${n} label, phone ${n} type`).join(), {
    several: ' ',
  }),
];
const currency = field(
  'currency',
  'Currency',
  'text',
  'deal currency, deal currency of value, currency iso code, currency code',
);

/** The one table of synonyms. Where two fields share one, the earlier takes it. */
const FIELDS: Record<ImportKind, Field[]> = {
  leads: [
    field('sourceId', 'Lead id', 'code', `${IDS}, person id, contact id, customer id`),
    field('company', 'Company', 'text', COMPANY),
    field('contactName', 'Contact name', 'text', `${PERSON}, name`),
    ...personParts,
    field('jobTitle', 'Job title', 'text', JOB),
    field('phone', 'Phone', 'code', PHONE, first),
    field('mobile', 'Mobile', 'code', MOBILE, first),
    field('email', 'E-mail', 'email', EMAIL, first),
    field('source', 'Source', 'source', 'lead source, original source'),
    field('status', 'Status', 'status', 'lead status'),
    field('disqualifiedReason', 'Disqualified because', 'text', 'disqualified reason, unqualified reason'),
    field('notes', 'Notes', 'text', NOTES, { several: '\n' }),
    doNotContact,
    tags,
    owner,
  ],
  accounts: [
    field('sourceId', 'Customer id', 'code', `${COMPANY_IDS}, ${IDS}`),
    field('name', 'Customer', 'text', `${COMPANY}, name`),
    field('industry', 'Industry', 'text', 'sector, branche'),
    field(
      'address',
      'Address',
      'text',
      `organization address, address 1 formatted, adresse, ${addressPart('street, street address')}, address 1, address line 1`,
    ),
    field('addressExtra', 'Address line 2', 'text', 'address 2, street address 2, street 2, business street 2'),
    field('city', 'City', 'text', `${addressPart('city, town')}, ort`),
    field('region', 'Region', 'text', addressPart('region, state, state/region, state/province, province, county')),
    field(
      'postcode',
      'Postcode',
      'code',
      `${addressPart('postal code, zip, zip code, zip/postal code')}, billing code, plz`,
    ),
    field('country', 'Country', 'text', `${addressPart('country, country/region')}, land`),
    field('phone', 'Company phone', 'code', `account phone, company main phone, ${PHONE}`, first),
    field('email', 'Company e-mail', 'email', EMAIL, first),
    field('website', 'Website', 'text', 'website url, web page, url, web, homepage, company domain name'),
    field('billingAddress', 'Billing address', 'text', 'invoice address'),
    field('taxNumber', 'Tax number', 'code', 'tax id, vat, vat number, vat id, tax identifier'),
    field('taxExempt', 'Tax exempt', 'yesNo'),
    field('paymentTerms', 'Payment terms', 'text', 'terms'),
    field('pinnedNote', 'Pinned note', 'text', NOTES, { several: '\n' }),
    field('lat', 'Latitude', 'coordinate', 'lat, billing latitude'),
    field('lng', 'Longitude', 'coordinate', 'lng, lon, billing longitude'),
    doNotContact,
    tags,
    owner,
    field('contactSourceId', 'Contact id', 'code', 'person id', { personal: IDS }),
    field('contactName', 'Contact name', 'text', `${PERSON}, name`, { personal: 'name' }),
    ...personParts,
    field('contactTitle', 'Job title', 'text', JOB),
    field('contactPhone', 'Contact phone', 'code', '', { ...first, personal: PHONE }),
    field('mobile', 'Contact mobile', 'code', MOBILE, first),
    field('contactEmail', 'Contact e-mail', 'email', '', { ...first, personal: EMAIL }),
    field('contactNotes', 'Contact notes', 'text', '', { several: '\n', personal: NOTES }),
    field('contactRole', 'Role in the purchase', 'role', 'buying role'),
    field('contactIsPrimary', 'Primary contact', 'yesNo'),
    field('contactDoNotContact', 'Do not contact this person', 'yesNo', '', {
      ...first,
      personal: 'do not contact, do not call, email opt out, opted out',
    }),
  ],
  deals: [
    field('sourceId', 'Deal id', 'code', `opportunity id, ${IDS}`),
    field('title', 'Deal', 'text', 'deal title, deal name, opportunity name, opportunity, potential name, title, name'),
    field('accountSourceId', 'Customer id', 'code', `${COMPANY_IDS}, deal organization id, associated company ids`),
    field('accountName', 'Customer', 'text', COMPANY),
    field('contactName', 'Contact name', 'text', `${PERSON}, deal contact person`),
    field('amount', 'Amount', 'money', 'deal value, value, deal amount, betrag'),
    currency,
    field('stage', 'Stage', 'stage', 'stage name, deal stage, pipeline stage, sales stage'),
    field('outcome', 'Open, won or lost', 'text', 'deal status, status'),
    field(
      'expectedClose',
      'Expected close',
      'date',
      'expected close date, deal expected close date, close date, closing date',
    ),
    field('closedOn', 'Closed on', 'date', 'closed at, actual close date, deal closed on, deal deal closed on'),
    field('lostReason', 'Lost reason', 'text', 'deal lost reason, closed lost reason, loss reason, reason for loss'),
    tags,
    owner,
  ],
  products: [
    field(
      'sku',
      'SKU',
      'code',
      'product code, item code, item number, part number, article number, artikelnummer, code, product id, id',
    ),
    field('name', 'Name', 'text', 'product name, product, item name, item, title, bezeichnung, description'),
    field('unitPrice', 'Unit price', 'money', 'list price, price, sales price, product price, rate, preis'),
    currency,
    field('active', 'Active', 'yesNo', 'is active, product active, enabled'),
    field('discontinued', 'Discontinued', 'yesNo', 'inactive, archived'),
  ],
};

/** One field of each group must have a column, and a value in every row. */
export const requiredFields: Record<ImportKind, string[][]> = {
  leads: [['company']],
  accounts: [['name']],
  deals: [['title'], ['accountName', 'accountSourceId']],
  products: [['name'], ['sku'], ['unitPrice']],
};

export const peopleOnlyHeaders = keysOf(PEOPLE_ONLY);
export const builtInFields = (kind: ImportKind) => FIELDS[kind];

export const CUSTOM = 'custom.';

/** A list's built-in fields, then the organisation's own. */
export async function loadFields(db: Database, org: Row<'organisations'>, kind: ImportKind): Promise<Field[]> {
  if (kind === 'products') return FIELDS.products;
  const custom = await listCustomFields({ db, org }, { table: kind });
  const isTaken = (label: string) => FIELDS[kind].some(({ names }) => names[0] === wordKey(label));
  return [
    ...FIELDS[kind],
    ...custom.map(({ id, label, type }) =>
      field(CUSTOM + id, isTaken(label) ? `Custom ${label}` : label, type === 'choice' ? 'text' : type),
    ),
  ];
}
