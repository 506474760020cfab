/** An id, whose underscores may be read as spaces, or a name as Java 1.8 to 1.12 write it. */
const BIOME_LINE =
  /Biome ?: ?(?:\w+[:.] ?([a-z_]+(?: [a-z]+)*)|([A-Z][A-Za-z+]+(?: [A-Z][A-Za-z+]*)*))(?!\S)/;
/** Java 1.7: "lc: 79 b: Plains bl: 0". */
const LEGACY_BIOME_FIELD = /b: ([A-Z][A-Za-z+ ]+) bl:/;

/** Returns the debug overlay's biome as a display name, such as "Crimson Forest". */
export function findBiome(text: string): string | null {
  const match = BIOME_LINE.exec(text) ?? LEGACY_BIOME_FIELD.exec(text);
  const name = match?.[1] ?? match?.[2];
  if (name === undefined) {
    return null;
  }
  return name
    .replace(/_/g, ' ')
    .replace(/\b[a-z]/g, letter => letter.toUpperCase());
}
