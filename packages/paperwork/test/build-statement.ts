import { ORDINARY_IBAN } from '@craftsman/domain/test/record-builders';

/** Nests `content` in the elements of `path`. Returns an empty text if there is no content. */
function buildElement(path: string, content: unknown) {
  if (content === undefined || content === '') return '';
  return path
    .split('/')
    .reduceRight((inner, name) => `<${name}>${inner}</${name}>`, String(content));
}

/** Builds a `TxDtls` element of version .08. */
export function buildTransaction({
  id = '',
  amount = '',
  name = '',
  reference = '',
  message = '',
  party = 'Dbtr',
}) {
  return buildElement(
    'TxDtls',
    [
      buildElement('Refs/AcctSvcrRef', id),
      amount && `<Amt Ccy="CHF">${amount}</Amt>`,
      buildElement(`RltdPties/${party}/Pty/Nm`, name),
      buildElement(
        'RmtInf',
        buildElement('Ustrd', message) + buildElement('Strd/CdtrRefInf/Ref', reference),
      ),
    ].join(''),
  );
}

/** Builds an `Ntry` element. `details` is the content of its `NtryDtls`. */
export function buildEntry({
  id = '',
  amount = '100.00',
  currency = 'CHF',
  direction = 'CRDT',
  isReversal = false,
  status = 'BOOK',
  date = '2027-01-08',
  details = '',
} = {}) {
  return buildElement(
    'Ntry',
    [
      `<Amt Ccy="${currency}">${amount}</Amt>`,
      buildElement('CdtDbtInd', direction),
      buildElement('RvslInd', isReversal),
      buildElement('Sts/Cd', status),
      buildElement('BookgDt/Dt', date),
      buildElement('AcctSvcrRef', id),
      buildElement('NtryDtls', details),
    ].join(''),
  );
}

/** Builds an entry with one transaction. */
export function buildPayment(
  payment: Parameters<typeof buildEntry>[0] & Parameters<typeof buildTransaction>[0],
) {
  const details = buildTransaction({ id: 'T1', ...payment, amount: '' });
  return buildEntry({ ...payment, id: `entry-${payment.id ?? 'T1'}`, details });
}

export function buildStatement(entries: string[], { type = '053', account = ORDINARY_IBAN } = {}) {
  const reportPath = type === '053' ? 'BkToCstmrStmt/Stmt' : 'BkToCstmrDbtCdtNtfctn/Ntfctn';
  const report = buildElement(
    reportPath,
    buildElement('Acct/Id/IBAN', account) + entries.join('\n'),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.${type}.001.08">${report}</Document>`;
}
