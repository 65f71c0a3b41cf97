/**
 * Puts a query's spaces where the known words have them: "dead lift" becomes "deadlift", and
 * "frontlev" becomes "front lev".
 */
export function respace(words: readonly string[], known: readonly string[]): string[] {
  const beginsKnownWord = (text: string) => known.some((word) => word.startsWith(text));

  function split(text: string): string[] {
    if (beginsKnownWord(text)) return [text];
    const head = known.find(
      (word) => text.startsWith(word) && beginsKnownWord(text.slice(word.length)),
    );
    return head === undefined ? [text] : [head, text.slice(head.length)];
  }

  const joined: string[] = [];
  for (const word of words) {
    const previous = joined.at(-1);
    if (previous && beginsKnownWord(previous + word)) joined.splice(-1, 1, previous + word);
    else joined.push(word);
  }
  return joined.flatMap(split);
}
