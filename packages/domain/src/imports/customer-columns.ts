import { foldText } from '../text/fold-text';
import type { ColumnMapping } from './column-mapping';
import type { ImportField } from './import-definition';
import { createLookup, getLookupKey } from './lookup';

/** The last two depend on the other columns: "Nr." may also be a customer number. */
type HeadingKind = ImportField | 'number' | 'contactPerson';

const KINDS_BY_NAME = createLookup<HeadingKind>({
  name: `Name, Kunde, Kundenname, Vollständiger Name, Vor- und Nachname, Name Vorname, Vorname Name, Nom,
    Nom complet, Nom et prénom, Nom prénom, Client, Nom du client, Nome, Nome completo, Nome e cognome,
    Nominativo, Cliente, Full name, Display name, Customer, Customer name`,
  firstName: `Vorname, Weitere Vornamen, Prénom, Deuxième prénom, Secondo nome, First name, Given name,
    Middle name, Additional name`,
  lastName: 'Nachname, Familienname, Nom de famille, Cognome, Last name, Family name, Surname',
  contactPerson: `Kontaktperson, Ansprechpartner, Ansprechperson, Personne de contact, Interlocuteur,
    Persona di contatto, Referente, Contact person, Contact name`,
  company: `Firma, Firmenname, Unternehmen, Organisation, Société, Entreprise, Raison sociale, Ditta,
    Azienda, Società, Ragione sociale, Company, Company name, Organization, Organization name`,
  street: `Strasse, Str, Strasse Nr, Strasse und Nr, Strasse und Hausnummer, Strasse Hausnummer, Adresse,
    Anschrift, Adresszeile, Adresszusatz, Postfach, Rue, Rue et numéro, Rue et n°, Rue et no,
    Case postale, Via, Via e numero, Indirizzo, Casella postale, Street, Street address, Address,
    Address line, Extended address, PO Box`,
  houseNo: `Hausnummer, Hausnr, Numéro de rue, Numero civico, N. civico, Civico, House number, House no,
    Street number`,
  number: 'Nr, Nummer, N°, No, Numéro, Number',
  postcode:
    'PLZ, Postleitzahl, NPA, CP, Code postal, CAP, NAP, Codice postale, Postcode, Postal code, ZIP, ZIP code',
  town: `Ort, Ortschaft, Wohnort, Stadt, PLZ Ort, PLZ und Ort, Localité, Ville, Lieu, NPA Localité,
    NPA et localité, NPA Lieu, Località, Città, Luogo, Comune, NPA Località, CAP Località,
    CAP e località, Town, City, Postcode town, Postcode and town, ZIP City`,
  country: `Land, Land/Region, Ländercode, Pays, Pays/Région, Paese, Paese/area geografica, Nazione,
    Country, Country/Region, Country code`,
  email: `E-Mail, Mail, E-Mail-Adresse, Mailadresse, Courriel, Adresse e-mail, Adresse de messagerie,
    Indirizzo e-mail, Posta elettronica, Indirizzo posta elettronica, E-mail address`,
  phone: `Telefon, Telefonnummer, Tel, Tel-Nr, Tel G, Tel P, Mobiltelefon, Mobil, Natel, Handy, Téléphone,
    Téléphone mobile, Tél. mobile, Portable, Telefono, Cellulare, Phone, Phone number, Primary phone,
    Company main phone, Mobile, Mobile phone`,
  notes: `Notizen, Notiz, Bemerkung, Bemerkungen, Kommentar, Remarque, Remarques, Commentaire,
    Osservazioni, Note, Notes, Comment, Comments, Remarks`,
  language: `Sprache, Dokumentsprache, Dokumentensprache, Korrespondenzsprache, Langue, Lingua, Language,
    Document language`,
});

/** Outlook and Google repeat their columns per kind of address: "Home Street", "Address 2 - City". */
const GROUP_QUALIFIER =
  /^address \d+ - |\b(geschaftlich|geschaft|privat|weitere[rs]?|bureau|domicile|prive|autre|uff(icio)?|ab(itazione)?|business|work|home|other)\b/;
const REPETITION_QUALIFIER = /\d+( - value)?/;

/** Returns a key that is equal for the columns of one address. */
export function getAddressGroup(heading: string): string {
  return GROUP_QUALIFIER.exec(foldText(heading))?.[0].replace(/^weitere.*/, 'other') ?? '';
}

function findHeadingKind(heading: string): HeadingKind | undefined {
  const baseName = foldText(heading).replace(GROUP_QUALIFIER, '').replace(REPETITION_QUALIFIER, '');
  return KINDS_BY_NAME.get(getLookupKey(heading)) ?? KINDS_BY_NAME.get(getLookupKey(baseName));
}

export function recognizeCustomerColumns(headings: string[]): ColumnMapping<ImportField> {
  const kinds = headings.map(findHeadingKind);
  const hasAnyKind = (...candidates: HeadingKind[]): boolean =>
    candidates.some((kind) => kinds.includes(kind));
  const isNameTheCompany =
    hasAnyKind('contactPerson') && !hasAnyKind('company', 'firstName', 'lastName');

  return kinds.map((kind, index) => {
    switch (kind) {
      case 'number':
        return kinds[index - 1] === 'street' ? 'houseNo' : null;
      case 'contactPerson':
        return 'name';
      case 'name':
        return isNameTheCompany ? 'company' : 'name';
      default:
        return kind ?? null;
    }
  });
}
