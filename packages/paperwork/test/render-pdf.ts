import { createLetterhead } from '@craftsman/domain/company/create-letterhead';
import type { CompanyFields } from '@craftsman/domain/records/company';
import type { CustomerFields } from '@craftsman/domain/records/customer';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import {
  buildCompanyFields,
  buildCustomerFields,
  buildProjectFields,
} from '@craftsman/domain/test/record-builders';
import { createCanvas } from '@napi-rs/canvas';
import { loadNodeAsset } from '../cli/load-node-asset';
import { createPdfEngine } from '../src/pdf/engine/pdf-engine';
import { applyTemplate, type PdfTemplate } from '../src/pdf/layout';

const renderLayout = createPdfEngine(loadNodeAsset);

/** Renders through the real engine. Images are embedded as given, without downscaling. */
export async function renderTemplate<Data>(
  template: PdfTemplate<Data>,
  data: Data,
  letterhead: Letterhead = buildLetterhead(),
  imagesByFileId: Record<string, Uint8Array> = {},
) {
  const images = Object.entries(imagesByFileId).map(([fileId, bytes]) => ({ fileId, bytes }));
  return renderLayout(await applyTemplate(template, data, letterhead), images);
}

/** The document language is `customer.language`. */
export function buildLetterhead(
  company: Partial<CompanyFields> = {},
  customer: Partial<CustomerFields> = {},
) {
  return createLetterhead(
    buildCompanyFields(company),
    buildCustomerFields(customer),
    buildProjectFields(),
  );
}

export function createSolidImage(
  color: string,
  width = 400,
  height = 300,
  format: 'png' | 'jpeg' = 'png',
) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  return format === 'png' ? canvas.encodeSync('png') : canvas.encodeSync('jpeg');
}
