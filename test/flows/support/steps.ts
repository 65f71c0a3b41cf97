import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

// Each takes a page, or a part of one. A name given as text has to match whole.

export const control = (scope, role, name) => scope.getByRole(role, { name, exact: true });
export const button = (scope, name) => control(scope, 'button', name);
export const field = (scope, name) => control(scope, 'textbox', name);
export const checkbox = (scope, name) => control(scope, 'checkbox', name);
export const heading = (scope, name) => control(scope, 'heading', name);
export const exercise = (scope, name) => control(scope, 'group', name);
export const sheet = (page) => page.getByRole('dialog').last();

/** The screens beneath the one in front stay in the page, hidden. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

export async function tap(scope, ...names) {
  for (const name of names) await button(scope, name).click();
}

/** From Home, which stays up while the screen's data is read, and has rows of the same names. */
export async function visit(page, screen) {
  await tap(page, screen);
  await expect(heading(page, screen)).toBeVisible();
}

export const startingWith = (words) => new RegExp(`^${words.replace(/[()+.]/g, '\\$&')}`);

export async function pickExercise(page, name) {
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
}

export async function addExercise(page, name) {
  await tap(page, 'Add exercise');
  await pickExercise(page, name);
  await expect(exercise(page, name).last()).toBeVisible();
  return exercise(page, name).last();
}

/** `values` are by field, as in `{ weight: 20, reps: 5 }`. */
export async function logSet(block, setName, values = {}) {
  for (const [name, value] of Object.entries(values)) {
    await field(block, `${setName} ${name}`).fill(String(value));
  }
  await checkbox(block, `${setName} done`).click();
}

/** Opens the menu of a block, by its exercise's name, or of a set, and follows the entries. */
export async function chooseFromMenu(block, owner, ...entries) {
  await tap(block, startingWith(`${owner} options`));
  for (const entry of entries) await sheet(block.page()).getByText(entry, { exact: true }).click();
}

/** Taps the button, and answers the file chooser that it opens. */
export async function chooseFile(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await chooser.setFiles(file);
}

/** Taps the button, and gives the file that it saves in the form that `chooseFile` takes. */
export async function saveFile(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}
