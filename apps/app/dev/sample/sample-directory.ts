import { createCompanyDefaults } from '@craftsman/domain/company/company-defaults';
import { createCustomerDefaults } from '@craftsman/domain/customers/customer-form';
import { formatAddressLine } from '@craftsman/domain/customers/customer-text';
import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { COMPANY_ID, type Company } from '@craftsman/domain/records/company';
import type { Customer } from '@craftsman/domain/records/customer';
import type { Project } from '@craftsman/domain/records/project';
import { addDays } from '@craftsman/domain/time/plain-date';
import { getToday } from '../../src/data/store/record-commands';
import type { Store } from '../../src/data/store/store';

const COMPANY = {
  ...createCompanyDefaults('CH', 'de'),
  name: 'Malerei Aebi GmbH',
  street: 'Gerbergasse',
  houseNo: '9',
  postcode: '3011',
  town: 'Bern',
  phone: '031 555 01 10',
  email: 'info@malerei-aebi.example',
  website: 'malerei-aebi.example',
  iban: 'CH5800791123000889012',
  qrIban: 'CH4431999123000889012',
  vatNo: 'CHE-106.017.086 MWST',
};

const CUSTOMERS = {
  mueller: {
    name: 'Regula Müller',
    street: 'Lindenweg',
    houseNo: '5b',
    postcode: '3600',
    town: 'Thun',
    phone: '079 555 01 21',
    email: 'regula.mueller@example.org',
    notes: 'Schlüssel bei der Nachbarin im Parterre.',
  },
  aare: {
    company: 'Aare Immobilien AG',
    name: 'Marc Stettler',
    street: 'Effingerstrasse',
    houseNo: '41',
    postcode: '3008',
    town: 'Bern',
    phone: '031 555 01 32',
    email: 'stettler@aare-immo.example',
  },
  baeren: {
    company: 'Gasthof Bären',
    name: 'Käthi Zaugg',
    street: 'Dorfplatz',
    houseNo: '2',
    postcode: '3076',
    town: 'Worb',
    phone: '031 555 01 43',
  },
  walker: {
    name: 'Emily Walker',
    street: 'Elfenauweg',
    houseNo: '18',
    postcode: '3006',
    town: 'Bern',
    email: 'e.walker@example.org',
    language: 'en',
  },
  schule: {
    company: 'Schulverband Längenberg',
    street: 'Schulhausstrasse',
    houseNo: '3',
    postcode: '3086',
    town: 'Zimmerwald',
  },
  rossi: {
    name: 'Luca und Nadia Rossi',
    street: 'Rebhalde',
    houseNo: '12',
    postcode: '3700',
    town: 'Spiez',
    phone: '078 555 01 54',
  },
};

const PROJECTS = {
  apartment: {
    customer: 'mueller',
    title: '4½-Zimmer-Wohnung streichen',
    status: 'active',
    startDay: -3,
    endDay: 4,
  },
  staircase: {
    customer: 'aare',
    title: 'Treppenhaus auffrischen',
    status: 'active',
    startDay: -12,
    endDay: 9,
  },
  facade: {
    customer: 'baeren',
    title: 'Fassade und Fensterläden',
    status: 'planned',
    startDay: 17,
    endDay: 31,
  },
  nursery: {
    customer: 'walker',
    title: 'Kinderzimmer tapezieren',
    status: 'planned',
    startDay: 11,
    endDay: 12,
  },
  classrooms: {
    customer: 'schule',
    title: 'Drei Schulzimmer',
    status: 'done',
    startDay: -75,
    endDay: -66,
  },
  garage: {
    customer: 'rossi',
    title: 'Garagenboden versiegeln',
    status: 'done',
    startDay: -40,
    endDay: -38,
  },
} as const;

const CATALOG_ITEMS = {
  masking: { articleNo: '110', name: 'Abdeckarbeiten', unit: 'm2', unitPrice: '4.5' },
  primer: { articleNo: '210', name: 'Grundierung', unit: 'm2', unitPrice: '6.8' },
  walls: { articleNo: '310', name: 'Wände streichen, 2 Anstriche', unit: 'm2', unitPrice: '18.5' },
  ceiling: { articleNo: '320', name: 'Decke streichen, 2 Anstriche', unit: 'm2', unitPrice: '21' },
  skirting: { articleNo: '410', name: 'Sockelleisten lackieren', unit: 'm', unitPrice: '9.5' },
  door: { articleNo: '420', name: 'Türe mit Rahmen lackieren', unit: 'pc', unitPrice: '240' },
  labour: { articleNo: '900', name: 'Regiearbeit Maler', unit: 'h', unitPrice: '95' },
  paint: { articleNo: 'M-12', name: 'Dispersion weiss matt', unit: 'l', unitPrice: '12.4' },
  filler: { articleNo: 'M-31', name: 'Spachtelmasse', unit: 'kg', unitPrice: '5.9' },
} as const;

export interface SampleDirectory {
  company: Company;
  customers: Record<keyof typeof CUSTOMERS, Customer>;
  projects: Record<keyof typeof PROJECTS, Project>;
  catalogItems: Record<keyof typeof CATALOG_ITEMS, CatalogItem>;
}

async function mapValues<Source extends object, Value>(
  source: Source,
  mapValue: (value: Source[keyof Source]) => Promise<Value>,
): Promise<Record<keyof Source, Value>> {
  const entries = await Promise.all(
    Object.entries(source).map(async ([key, value]) => [key, await mapValue(value)]),
  );
  return Object.fromEntries(entries) as Record<keyof Source, Value>;
}

/** Inserts the company, its customers, its projects and its catalogue. */
export async function insertSampleDirectory(store: Store): Promise<SampleDirectory> {
  const today = getToday(store);
  const company = await store.insert('company', COMPANY, COMPANY_ID);
  const customers = await mapValues(CUSTOMERS, (customer) =>
    store.insert('customers', { ...createCustomerDefaults(company), ...customer }),
  );
  const projects = await mapValues(PROJECTS, ({ customer, startDay, endDay, ...project }) =>
    store.insert('projects', {
      ...project,
      customerId: customers[customer].id,
      siteAddress: formatAddressLine(customers[customer]),
      startDate: addDays(today, startDay),
      endDate: addDays(today, endDay),
      notes: '',
    }),
  );
  const catalogItems = await mapValues(CATALOG_ITEMS, (item) =>
    store.insert('catalogItems', { ...item, vatRate: company.defaultVat }),
  );
  return { company, customers, projects, catalogItems };
}
