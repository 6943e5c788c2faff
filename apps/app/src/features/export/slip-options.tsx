import type { PrintableDocument } from '@craftsman/domain/documents/printable-document';
import { parseDebtor } from '@craftsman/domain/qr-bill/party';
import { createQrBill } from '@craftsman/domain/qr-bill/qr-bill';
import { createPaymentRequest, type SlipMode } from '@craftsman/paperwork/pdf/templates/document';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Checkbox } from '../../ui/fields/checkbox';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { useLocalization } from '../../ui/localization';
import { SlipProblemList } from './slip-problem-list';

interface SlipOptionsProps extends PrintableDocument {
  value: SlipMode;
  onChange: (slipMode: SlipMode) => void;
}

export function SlipOptions({
  document,
  letterhead,
  value,
  onChange,
}: SlipOptionsProps): ReactNode {
  const { t } = useLocalization();
  const bill = createQrBill(letterhead, createPaymentRequest(document, document.total));
  const debtor = letterhead.customer && parseDebtor(letterhead.customer);
  const hasSlip = bill.ok && value !== 'none';
  return (
    <>
      <SegmentedField<SlipMode>
        label={t('documentExport.format')}
        labelHidden
        value={hasSlip ? 'withAmount' : 'none'}
        onChange={onChange}
        options={[
          { value: 'withAmount', label: t('documentExport.withSlip'), disabled: !bill.ok },
          { value: 'none', label: t('documentExport.plain') },
        ]}
      />
      {hasSlip && (
        <Checkbox
          label={t('documentExport.openAmount')}
          value={value === 'openAmount'}
          onChange={(isAmountOpen) => onChange(isAmountOpen ? 'openAmount' : 'withAmount')}
        />
      )}
      {!bill.ok && <SlipProblemList problems={bill.problems} document={document} />}
      {hasSlip && debtor?.ok === false && (
        <>
          <Banner tone="warning" message={t('documentExport.debtorOmitted')} />
          <SlipProblemList problems={debtor.problems} document={document} />
        </>
      )}
    </>
  );
}
