import type { MessageKey } from '@craftsman/i18n/message-key';
import type { ExampleName } from './sample-app';

export interface Screen {
  /** A route as its file names it, with an optional query. */
  route: string;
  /** The record whose id replaces `[id]`. */
  example?: ExampleName;
  /** The label of the button that opens the dialog under test. */
  dialogButton?: MessageKey;
}

function defineScreens(routes: string[], example?: ExampleName): Screen[] {
  return routes.map((route) => ({ route, example }));
}

const PROJECT_TAB_ROUTES = ['overview', 'reports', 'photos', 'files', 'takeOffs', 'documents'].map(
  (tab) => `/projects/[id]?tab=${tab}`,
);

export const ONBOARDING_SCREENS = [
  ...defineScreens(['/onboarding', '/onboarding/company', '/onboarding/bank', '/onboarding/vat']),
  ...defineScreens(['/restore', '/sign-in', '/sign-in?mode=create']),
];

/** Every screen that needs a company. */
export const COMPANY_SCREENS = [
  ...defineScreens(['/', '/?view=week', '/?view=day', '/appointments/new']),
  ...defineScreens(['/appointments/[id]'], 'appointment'),
  ...defineScreens(['/projects', '/projects/new', '/projects/[id]/edit'], 'project'),
  ...defineScreens(PROJECT_TAB_ROUTES, 'project'),
  ...defineScreens(['/reports/[id]', '/reports/[id]/pdf'], 'signedReport'),
  ...defineScreens(['/reports/[id]'], 'unsignedReport'),
  ...defineScreens(['/reports/new?projectId=[id]', '/take-offs/new?projectId=[id]'], 'project'),
  ...defineScreens(['/photos/new?projectId=[id]', '/photos/report?projectId=[id]'], 'project'),
  ...defineScreens(['/photos/[id]', '/photos/[id]/markup'], 'photo'),
  ...defineScreens(['/attachments/[id]'], 'attachment'),
  ...defineScreens(['/take-offs/[id]', '/take-offs/[id]/sheet'], 'takeOff'),
  ...defineScreens(['/money', '/money/bank', '/money/open-items', '/money/unbilled', '/summary']),
  ...defineScreens(['/quotes', '/quotes/new', '/quotes/[id]'], 'draftQuote'),
  ...defineScreens(['/quotes/[id]'], 'signedQuote'),
  ...defineScreens(['/invoices', '/invoices/new', '/invoices/[id]'], 'invoice'),
  ...defineScreens(['/export/[id]', '/reminders/[id]'], 'invoice'),
  ...defineScreens(['/ledger', '/ledger/new', '/ledger/[id]'], 'manualEntry'),
  ...defineScreens(['/ledger/[id]'], 'automaticEntry'),
  ...defineScreens(['/more', '/search', '/notices', '/+not-found', '/customers', '/customers/new']),
  ...defineScreens(['/customers/[id]', '/customers/[id]/edit'], 'customer'),
  ...defineScreens(['/catalog', '/catalog/new', '/catalog/[id]'], 'catalogItem'),
  ...defineScreens(['/team', '/team/new', '/team/hours', '/team/[id]'], 'worker'),
  ...defineScreens(['/settings', '/settings/company', '/settings/bank', '/settings/vat']),
  ...defineScreens(['/settings/documents', '/settings/numbering', '/settings/language']),
  ...defineScreens(['/settings/account', '/settings/backup']),
  ...defineScreens(['/settings/import', '/settings/export']),
];

/** The screens of a working day. */
export const MAIN_SCREENS = [
  ...defineScreens(['/', '/money', '/invoices', '/ledger/new', '/summary', '/settings']),
  ...defineScreens(['/projects/[id]'], 'project'),
  ...defineScreens(['/reports/[id]'], 'unsignedReport'),
  ...defineScreens(['/photos/[id]/markup'], 'photo'),
  ...defineScreens(['/take-offs/[id]'], 'takeOff'),
  ...defineScreens(['/quotes/[id]'], 'draftQuote'),
  ...defineScreens(['/invoices/[id]'], 'invoice'),
];

export const DIALOGS: Screen[] = [
  { route: '/money', dialogButton: 'navigation.create' },
  { route: '/ledger', dialogButton: 'common.filter' },
  { route: '/reports/[id]', example: 'unsignedReport', dialogButton: 'reports.fromCatalog' },
  { route: '/reports/[id]', example: 'unsignedReport', dialogButton: 'signing.sign' },
  { route: '/quotes/[id]', example: 'draftQuote', dialogButton: 'signing.sign' },
  { route: '/quotes/[id]', example: 'signedQuote', dialogButton: 'payments.onAccount' },
  { route: '/invoices/[id]', example: 'invoice', dialogButton: 'payments.payment' },
];

/** The sheets that replace the desktop's tables. */
export const PHONE_DIALOGS: Screen[] = [
  { route: '/quotes/[id]', example: 'draftQuote', dialogButton: 'documents.lines.add' },
  { route: '/take-offs/[id]', example: 'takeOff', dialogButton: 'takeOffs.addLine' },
];
