import { describe, expect, it } from 'vitest';
import { previewFile } from '../../test/preview-file';

describe('customers', () => {
  const readCustomer = async (csv) => (await previewFile('customers', csv)).records[0];

  it.each([
    'Nr.;Name;Vorname;Strasse;Nr.;PLZ;Ort\n7;Müller;Zoé;Seeweg;12a;8000;Zürich',
    'Kunde;Adresse;PLZ/Ort\nZoé Müller;Seeweg 12a;8000 Zürich',
    'Name;Adresse\nZoé Müller;Seeweg 12a, CH-8000 Zürich',
    'Nom;Prénom;Rue;NPA;Localité\nMüller;Zoé;12a, Seeweg;8000;Zürich',
    'Cognome;Nome;Via;CAP;Località\nMüller;Zoé;Seeweg, 12a;8’000;Zürich',
    'Name;Given Name;Family Name;Address 1 - Street;Address 1 - City;Address 1 - Postal Code\nZoé Müller;Zoé;Müller;Seeweg 12a;Zürich;8000',
    'First Name;Last Name;Business Street;Business Country/Region;Home Street;Home City;Home Postal Code\nZoé;Müller;;Germany;Seeweg 12a;Zürich;8000',
    'Vorname;Nachname;Straße geschäftlich;Ort geschäftlich;Straße privat;Ort privat;Postleitzahl privat\nZoé;Müller;Seeweg 12a;8000 Zürich;Am Bach 1;Bern;3011',
  ])('recognises %j', async (csv) => {
    expect(await readCustomer(csv)).toMatchObject({
      name: 'Zoé Müller',
      street: 'Seeweg',
      houseNo: '12a',
      postcode: '8000',
      town: 'Zürich',
      country: 'CH',
    });
  });

  it.each([
    ['Bahnhofstr.3', { street: 'Bahnhofstr.', houseNo: '3' }],
    ['Rue du 1er Mars 14-16', { street: 'Rue du 1er Mars', houseNo: '14-16' }],
    ['Postfach 1234', { street: 'Postfach 1234', houseNo: '' }],
    [
      'Im Hof, D-79539 Lörrach',
      { street: 'Im Hof', postcode: '79539', town: 'Lörrach', country: 'DE' },
    ],
    ['Via Roma 1, 22100 Como, Italia', { street: 'Via Roma', town: 'Como', country: 'IT' }],
  ])('splits the address %j', async (address, expected) => {
    expect(await readCustomer(`Name;Adresse\nUrs;${address}`)).toMatchObject(expected);
  });

  it.each([
    ['Svizzera', 'CH'],
    ['ÖSTERREICH', 'AT'],
    ['Allemagne', 'DE'],
    ['FL', 'LI'],
    ['USA', 'US'],
  ])('reads the country %s', async (name, country) => {
    expect(await readCustomer(`Name;Land\nUrs;${name}`)).toMatchObject({ country });
  });

  it('restores the leading zero of a German postcode', async () => {
    expect(await readCustomer('Name;PLZ;Ort;Land\nUrs;1067;Dresden;DE')).toMatchObject({
      postcode: '01067',
    });
  });

  it('keeps further phone numbers in the notes', async () => {
    expect(await readCustomer('Name;Telefon;Natel\nUrs;031 1;079 2')).toMatchObject({
      phone: '031 1',
      notes: '079 2',
    });
  });

  it('takes the name for the company if there is a contact person', async () => {
    expect(await readCustomer('Name;Kontaktperson\nBau AG;Urs')).toMatchObject({
      company: 'Bau AG',
      name: 'Urs',
    });
  });

  it.each([
    ['Name;Ort\n;Bern', 'customerNameRequired'],
    ['Name;Land\nUrs;Atlantis', 'unknownCountry'],
    ['Name;E-Mail\nUrs;urs@', 'invalidEmail'],
    ['Name;Telefon\nUrs;4.17912E+10', 'truncatedNumber'],
    ['Name;PLZ\nTotal;91553', 'summaryRow'],
  ])('rejects the row of %j', async (csv, code) => {
    expect((await previewFile('customers', csv)).errors).toEqual({ 2: code });
  });
});

describe('catalogue', () => {
  const previewItem = (unit, price) =>
    previewFile('catalogue', `Désignation;Unité;Prix HT\nGips;${unit};${price}`);

  it.each([
    ['m²', 'm2'],
    ['QM', 'm2'],
    ['lfm', 'm'],
    ["m'", 'm'],
    ['Stk.', 'pc'],
    ['Std', 'h'],
    ['m³', 'm3'],
  ])('reads the unit %s', async (text, unit) => {
    expect((await previewItem(text, '1')).records).toMatchObject([{ unit }]);
  });

  it('counts a packaging in pieces and keeps its name', async () => {
    expect((await previewItem('Sack', '1')).records).toMatchObject([
      { name: 'Gips (Sack)', unit: 'pc' },
    ]);
  });

  it.each([
    ['1’234.50', '1234.5'],
    ['1.234,50', '1234.5'],
    ['Fr. 95.–', '95'],
    ['(20.00)', '-20'],
    ['20.00-', '-20'],
  ])('reads the price %s', async (text, unitPrice) => {
    expect((await previewItem('kg', text)).records).toMatchObject([{ unitPrice }]);
  });

  it.each([
    ['kg', '1.234', 'ambiguousPrice'],
    ['kg', 'auf Anfrage', 'invalidNumber'],
    ['kg', '', 'itemIncomplete'],
    ['kg', '€ 12', 'priceInOtherCurrency'],
    ['Tonne', '12', 'unknownUnit'],
  ])('rejects the unit %j with the price %j', async (unit, price, code) => {
    expect((await previewItem(unit, price)).errors).toEqual({ 2: code });
  });

  it('prefers the sales price to other prices', async () => {
    const { records } = await previewFile('catalogue', 'Artikel;Preis;Verkaufspreis CHF\nGips;5;9');
    expect(records).toMatchObject([{ unitPrice: '9' }]);
  });

  it('does not take a price with VAT for the net price', async () => {
    await expect(previewFile('catalogue', 'Artikel;Preis inkl. MWST\nGips;5')).rejects.toThrow(
      'itemColumnsMissing',
    );
  });
});
