const PART_SEPARATOR = '\n\n';

/**
 * Joins the texts of a scan's photos with an empty line. A blank line within a text is given a
 * space, which the analysis ignores, so that `splitPartTexts` finds the same boundaries again.
 */
export function joinPartTexts(texts: string[]): string {
  if (texts.length === 1) {
    return texts.join('');
  }
  return texts.map((text) => text.trim().replace(/\n(?=\n)/g, '\n ')).join(PART_SEPARATOR);
}

/** Always returns `partCount` texts that together hold all of `text`. */
export function splitPartTexts(text: string, partCount: number): string[] {
  const paragraphs = text.split(PART_SEPARATOR);
  return Array.from({ length: partCount }, (_, index) => {
    const endIndex = index === partCount - 1 ? paragraphs.length : index + 1;
    return paragraphs.slice(index, endIndex).join(PART_SEPARATOR);
  });
}
