import { isQrReference } from '@craftsman/domain/qr-bill/reference';
import { QR_IBAN } from '@craftsman/domain/test/record-builders';
import { decodePdfQrCode } from '@craftsman/paperwork/test/read-pdf';
import { captureDownload, fillFields, goOffline, pressControl } from './support/actions';
import { addLine } from './support/documents';
import { expect, offlineTest } from './support/fixtures';
import { completeOnboarding } from './support/onboarding';
import { completeSignature } from './support/signing';

offlineTest('a job runs offline from onboarding to a QR invoice @phone', async ({ page }) => {
  await page.goto('/');
  await goOffline(page, '/');
  await completeOnboarding(page);

  await pressControl(page, 'Create');
  await pressControl(page, 'Quote');
  await pressControl(page, /^Customer:/);
  await pressControl(page, 'New customer');
  await fillFields(page, {
    Name: 'Regula Müller',
    Street: 'Lindenweg',
    Postcode: '3600',
    Town: 'Thun',
  });
  await pressControl(page, 'Save');
  await addLine(page, { Description: 'Paint the walls', Quantity: '40', Price: '18.50' });
  await pressControl(page, 'Sign');
  await completeSignature(page, 'Regula Müller', 'en');
  await expect(page.getByText(/^Signed by Regula Müller/)).toBeVisible();

  await pressControl(page, 'Create invoice');
  await page.getByRole('heading', { name: 'Invoice', exact: true }).waitFor();
  await pressControl(page, 'Export');
  const { bytes } = await captureDownload(page, () => pressControl(page, 'Download PDF'));
  const payload = await decodePdfQrCode(bytes);

  expect([payload[3], payload[18], payload[21]]).toEqual([QR_IBAN, '799.95', 'Regula Müller']);
  expect(isQrReference(payload[28])).toBe(true);
});
