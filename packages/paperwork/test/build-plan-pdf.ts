const A0_SIZE_PT = '3370 2384';
const HELVETICA =
  '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>';
/** Is addressed by Arial's glyph ids, without embedding it. */
const CID_ARIAL =
  '<< /Type /Font /Subtype /Type0 /BaseFont /ArialMT /Encoding /Identity-H /DescendantFonts [<< /Type /Font /Subtype /CIDFontType2 /BaseFont /ArialMT /DW 556 /CIDToGIDMap /Identity /FontDescriptor << /Type /FontDescriptor /FontName /ArialMT /Flags 32 >> >>] >>';

/** A minimal A0 PDF with one page per content stream. No password opens the protected form. */
export function buildPlanPdf(pageContents: string[], { isProtected = false } = {}) {
  const pageReferences = pageContents.map((_, index) => `${3 + 2 * index} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageContents.length} >>`,
    ...pageContents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${A0_SIZE_PT}] /Contents ${4 + 2 * index} 0 R /Resources << /Font << /F ${HELVETICA} /Cid ${CID_ARIAL} >> >> >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const hash = `<${'ab'.repeat(32)}>`;
  const encryption = isProtected
    ? `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >> /ID [${hash} ${hash}]`
    : '';
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${encryption} >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + crossReferences + trailer);
}
