export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1 set", "3 sets". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a, b and c". */
export function listOf(items: readonly string[], conjunction = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Joins the facts that are present into one line: "Tue · 52 min · 18 sets". */
export function factLine(...facts: readonly (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Keeps a short phrase, such as "3 × 15 s", on one line. */
export function unbroken(phrase: string): string {
  return phrase.replaceAll(' ', '\u00A0');
}
