export interface TextLine {
  rowNumber: number;
  text: string;
}

/** Returns the non-blank lines with their one-based numbers. */
export function splitTextLines(fullText: string): TextLine[] {
  const lines: TextLine[] = [];
  fullText.split('\n').forEach((text, index) => {
    if (text.trim() !== '') {
      lines.push({rowNumber: index + 1, text});
    }
  });
  return lines;
}
