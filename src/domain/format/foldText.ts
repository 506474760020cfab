/** Characters without a canonical decomposition. iOS types the curly apostrophe. */
const BASE_CHARACTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(
  `[\\u0300-\\u036f${Object.keys(BASE_CHARACTERS).join('')}]`,
  'g',
);

/** Lowercases text and removes its accents, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(
      FOLDED_CHARACTER_PATTERN,
      character => BASE_CHARACTERS[character] ?? '',
    );
}
