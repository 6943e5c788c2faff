import { CJK_LANGUAGES, type CjkLanguage } from '@craftsman/paperwork/pdf/cjk-languages';
import { useEffect, type ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { hasCustomerWithLanguage } from '../../data/pdf/customer-languages';
import { useQuery } from '../../data/store/use-query';
import { keepFontsOffline, PdfHostView } from '../../platform/pdf/pdf-host';
import { useLocalization } from '../../ui/localization';

/** Caches the fonts of `language` if the interface, the company or a customer uses it. */
function OfflineFonts({ language }: { language: CjkLanguage }): null {
  const ownLanguages = [useLocalization().language, useCompany().language];
  const isCustomerLanguage = useQuery(hasCustomerWithLanguage, language);
  const isUsed = ownLanguages.includes(language) || isCustomerLanguage;
  useEffect(() => (isUsed ? keepFontsOffline(language) : undefined), [isUsed, language]);
  return null;
}

/** Mounted once, outside the screens. It shows nothing. */
export function PdfSupport(): ReactNode {
  return (
    <>
      <PdfHostView />
      {CJK_LANGUAGES.map((language) => (
        <OfflineFonts key={language} language={language} />
      ))}
    </>
  );
}
