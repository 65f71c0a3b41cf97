import type { Month } from 'date-fns';
import { cs } from 'date-fns/locale/cs';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nb } from 'date-fns/locale/nb';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';
import { sv } from 'date-fns/locale/sv';
import { tr } from 'date-fns/locale/tr';
import { keyword } from './text';

const LOCALES = [enUS, cs, de, es, fr, it, nb, nl, pl, pt, ru, sv, tr];
const FORMS = [
  { width: 'abbreviated', context: 'formatting' },
  { width: 'wide', context: 'formatting' },
  { width: 'wide', context: 'standalone' },
] as const;
const SHORTEST_NAME = 3;

let months: Map<string, number | null> | undefined;

/** Every name and every shortening of one. "Jui" begins two months in French, and names none. */
function listMonths(): Map<string, number | null> {
  // German Excel has a March of its own.
  const found = new Map<string, number | null>([['mrz', 3]]);
  for (let month = 1; month <= 12; month++) {
    const names = LOCALES.flatMap(({ localize }) =>
      FORMS.map((form) => keyword(localize.month((month - 1) as Month, form))),
    );
    for (const name of names) {
      for (let length = SHORTEST_NAME; length <= name.length; length++) {
        const short = name.slice(0, length);
        found.set(short, found.has(short) && found.get(short) !== month ? null : month);
      }
    }
  }
  return found;
}

/** The month, from 1, that a plain word names in any of the languages. */
export function monthNamed(word: string): number | null {
  return (months ??= listMonths()).get(word) ?? null;
}
