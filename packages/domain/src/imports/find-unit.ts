import { UNITS, type Unit } from '../records/field-types';
import { createLookup, getLookupKey } from './lookup';

const UNITS_BY_NAME = createLookup<Unit>({
  m2: `m2, qm, mq, sqm, Quadratmeter, mètre carré, mètres carrés, metro quadrato, metri quadrati,
    square metre, square metres, square meter`,
  m: `m, m1, lm, lfm, lfdm, Meter, Laufmeter, mètre, mètres, mètre linéaire, metro, metri,
    metro lineare, meters`,
  pc: `pc, pcs, pce, pces, St, Stk, Stck, Stück, Stueck, pièce, pièces, pz, pezzo, pezzi, cad, ea,
    each, u, unité`,
  h: 'h, Std, Stunde, Stunden, heure, heures, ora, ore, hr, hrs, hour, hours',
  kg: 'kg, Kilo, Kilogramm, kilogramme, chilogrammo, kilogram',
  l: 'l, lt, Ltr, Liter, litre, litres, litro, litri',
  m3: 'm3, cbm, mc, Kubikmeter, mètre cube, metro cubo, cubic metre',
  day: 'day, days, d, Tag, Tage, Tg, j, jour, jours, gg, giorno, giorni',
});

/** The names of the units in the interface language. */
export type UnitLabels = Partial<Record<Unit, string>>;

export function findUnit(text: string, labels: UnitLabels = {}): Unit | undefined {
  const key = getLookupKey(text);
  if (key === '') return undefined;
  return UNITS_BY_NAME.get(key) ?? UNITS.find((unit) => getLookupKey(labels[unit] ?? '') === key);
}

export function isLumpSumUnit(text: string): boolean {
  return /^(pauschale?|pau|psch|pl|gl|global|forfait|fft|acorpo|lumpsum)$/.test(getLookupKey(text));
}

const PACKAGING_NAMES = createLookup({
  pc: `Sack, Rolle, Eimer, Kessel, Gebinde, Dose, Tube, Kartusche, Flasche, Karton, Packung, Pack, Paket,
    Palette, Platte, Stange, Bund, Paar, Satz, Set, sac, rouleau, seau, bidon, boîte, cartouche, carton,
    paquet, paire, sacco, rotolo, secchio, scatola, confezione, paio, bag, roll, bucket, can, box, pair`,
});

/** Whether `text` names something that is counted in pieces, such as a bag or a roll. */
export function isPackagingUnit(text: string): boolean {
  return PACKAGING_NAMES.has(getLookupKey(text));
}
