import type { Instrument } from '../../api/generated';

function normalizeSearchText(text: string): string {
  // NFD separates the diacritics of ç, ğ, İ, ö, ş and ü. The dotless ı has no decomposition.
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/** Keeps the instruments whose code or names contain every word of `query`. */
export function searchInstruments(instruments: Instrument[], query: string): Instrument[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return instruments.filter(({ code, kind, nameTr, nameEn }) => {
    const keywords = kind === 'gold' ? 'altın gold' : 'döviz';
    const searchText = normalizeSearchText(`${code} ${nameTr} ${nameEn} ${keywords}`);
    return words.every((word) => searchText.includes(word));
  });
}
