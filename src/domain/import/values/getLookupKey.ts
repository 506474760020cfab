/** Lowercases `text` and keeps its ASCII letters and digits: "The_Nether" is "thenether". */
export function getLookupKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}
