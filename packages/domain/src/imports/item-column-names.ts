/** Column headings of price lists and document lines, with the most specific name first. */
export const ITEM_COLUMN_NAMES = {
  name: `Bezeichnung, Artikelbezeichnung, Artikelname, Produktname, Kurztext, Name, Leistung,
    Désignation, Libellé, Nom, Prestation, Denominazione, Nome, Prestazione, Item name, Product name,
    Beschreibung, Beschrieb, Artikeltext, Text, Description, Descrizione, Artikel, Produkt, Material,
    Article, Produit, Articolo, Prodotto, Item, Product, Service`,
  unit: `Einheit, Mengeneinheit, Masseinheit, Einh, ME, EH, Unité, Unité de mesure, Unità,
    Unità di misura, UM, Unit, Unit of measure, UOM`,
  unitPrice: `Verkaufspreis, VK, VK-Preis, VP, Einzelpreis, Einheitspreis, EP, Stückpreis, Nettopreis,
    Preis, Preis pro Einheit, Preis/Einheit, Listenpreis, Ansatz, Prix de vente, Prix unitaire, PU, Prix,
    Tarif, Prezzo di vendita, Prezzo unitario, Prezzo, Sales price, Unit price, Net price, Price, Rate`,
  vatRate: `MWST, MWST-Satz, Mehrwertsteuer, Mehrwertsteuersatz, USt, USt-Satz, Steuersatz, Steuer,
    TVA, Taux TVA, Taux de TVA, IVA, Aliquota IVA, Aliquota, VAT, VAT rate, Tax rate, Tax`,
};
