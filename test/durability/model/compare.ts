import assert from 'node:assert';
import { getStoredValues } from '../../../src/data/preferences';
import { userData } from '../../support/transfer';
import { derivedByApp, derivedByRules } from '../support/derived';
import { withBundled } from './world';

/** The model numbers its ticks and tidies no groups, and a restore renames photos. */
const UNMODELLED = ['doneAt', 'groupId', 'imageUri'];
const DICTIONARIES = ['decisions', 'variationNotes'];

/** The path of the first modelled value that differs, or undefined. */
function firstDifference(stored, modelled, key = '') {
  if (UNMODELLED.includes(key)) return undefined;
  const isLeaf = typeof modelled !== 'object' || !modelled || !stored;
  const isClosed = Array.isArray(modelled) || DICTIONARIES.includes(key);
  if (
    isLeaf
      ? stored !== modelled
      : isClosed && Object.keys(stored).length !== Object.keys(modelled).length
  ) {
    return `${key}: stored ${JSON.stringify(stored)}, modelled ${JSON.stringify(modelled)}`;
  }
  for (const field of isLeaf ? [] : Object.keys(modelled)) {
    const difference = firstDifference(stored[field], modelled[field], field);
    if (difference) return `${key}/${difference}`;
  }
  return undefined;
}

function inKeyOrder({ preferences, ...lists }) {
  const keyOf = ({ id, skillId, day }) => id ?? skillId ?? day;
  const sorted = (list) => [...list].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  const entries = Object.entries(lists).map(([name, list]) => [name, sorted(list)]);
  return { preferences, ...Object.fromEntries(entries) };
}

export async function compareWithModel({ app, model }) {
  const stored = await userData(app);
  assert.ifError(firstDifference(inKeyOrder(stored), inKeyOrder(model)));

  for (const { id, imageUri } of stored.exercises) {
    const hadPhoto = model.exercises.find((exercise) => exercise.id === id).imageUri !== null;
    assert.equal(app.services.photos.stored.has(imageUri), hadPhoto, 'A photo is missing');
  }

  const [byApp, byRules] = [await derivedByApp(app), derivedByRules(withBundled(model))];
  if (byApp.join() !== byRules.join()) {
    const only = (lines, others) => lines.filter((line) => !others.includes(line)).join('; ');
    assert.fail(`Only the app: ${only(byApp, byRules)}\nOnly the rules: ${only(byRules, byApp)}`);
  }
  // A repair would hide a wrong cache from the comparison.
  assert.ifError((await app.store.read(getStoredValues)).damage);
}
