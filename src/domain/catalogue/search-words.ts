const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;

/** Spaces and punctuation. Everything else is part of a word, whatever its script. */
const SEPARATORS = /[\s!-/:-@[-`{-¿\u2010-\u2027\u2212\u3001\u3002\u30fb]+/;

const RUN_TOGETHER = /\b(chin|muscle|press|pull|push|sit|step|warm)(ups?)\b/g;

const SPELLINGS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['dumbell', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['calve', 'calf'],
  ['flie', 'fly'],
  ['flye', 'fly'],
]);

/** "Crunch", "crunche" and "crunches" all agree, so results hold while a plural is being typed. */
function stem(word: string): string {
  const singular = word.replace(/(.[^s])s$/, '$1').replace(/(ch|sh|ss|x)e$/, '$1');
  return SPELLINGS.get(singular) ?? singular;
}

/**
 * The words of a text without case, accents, punctuation or plural endings: "Pullups" and
 * "pull-up" both give `['pull', 'up']`. They are for comparing and are not fit to be shown.
 */
export function searchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(RUN_TOGETHER, '$1 $2')
    .split(SEPARATORS)
    .filter(Boolean)
    .map(stem);
}
