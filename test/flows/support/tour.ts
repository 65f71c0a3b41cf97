import { expect } from '@playwright/test';
import {
  addExercise,
  button,
  checkbox,
  chooseFile,
  field,
  heading,
  pickExercise,
  saveFile,
  sheet,
  tap,
  text,
  visit,
} from './steps';

const first = (page, name) => button(page, name).first().click();

/**
 * Ways from Home, with twelve weeks of history, that together pass every screen. Each calls
 * `look` with the route's name, or a description, and with something that only it shows, once loaded.
 */
export const TOURS = {
  async 'a workout'(page, look) {
    await look('Home', heading(page, 'Recent workouts'));
    await tap(page, 'Start Workout');
    await look('StartWorkout', button(page, /\d sets Front lever/));
    await first(page, /^Pull day/);
    await look('ActiveSession', button(page, 'Add exercise'));
    await first(page, / options$/);
    await look('a block’s menu', button(page, 'Remove exercise'));
    await tap(page, 'Close');
    await checkbox(page, 'Set 1 done').first().click();
    await look('the rest timer', button(page, 'Skip rest'));
    await tap(page, 'Minimise', 'Add exercise');
    await look('ExercisePicker', heading(page, 'Recent'));
    await tap(page, 'Create');
    await look('PickNewExercise', field(page, 'Name'));
    await tap(page, 'Back', 'Back');
    await tap(await addExercise(page, 'Plank'), 'Time');
    await look('the hold timer', button(page, 'Stop the hold'));
    await tap(page, 'Cancel', 'Finish');
    await look('a question', button(page, 'Keep training'));
    await tap(page, 'Tick them and finish');
    await look('SessionSummary', text(page, 'Not done'));
  },

  async 'history and stats'(page, look) {
    await visit(page, 'History');
    await look('History', button(page, /^Pull day/));
    await tap(page, 'Calendar');
    await look('Calendar', button(page, 'Previous month'));
    await tap(page, 'Back');
    await first(page, /^Pull day/);
    await look('SessionDetail', page.getByRole('group'));
    await tap(page, 'Edit');
    await look('EditSession', button(page, 'Add exercise'));
    await tap(page, 'Back', 'Back', 'Back', 'Stats');
    await look('Stats', page.getByRole('img'));
    await tap(page, /Change exercise/);
    await look('StatsPicker', button(page, /^Pull-up/));
    await tap(page, 'Back', 'Weekly overview');
    await look('WeeklyOverview', heading(page, 'Weeks'));
    await tap(page, 'Back', 'Records');
    await look('Records', page.getByRole('group'));
    await tap(page, 'Back', 'Body weight');
    await look('BodyWeight', heading(page, 'Weight log'));
    await tap(page, 'Back', 'Skill journeys');
    await look('SkillJourneys', button(page, /step \d/));
    await first(page, /step \d/);
    await look('SkillJourney', heading(page, 'Steps'));
  },

  async 'skills and routines'(page, look) {
    await tap(page, 'Skills');
    await look('Skills', checkbox(page, 'Prerequisites met'));
    await first(page, /^Front lever step/);
    await look('SkillDetail', heading(page, 'Steps'));
    await tap(page, 'Path map');
    await look('SkillPath', button(page, /needed steps/));
    await tap(page, 'Back', 'Skill options', /^Duplicate to edit/);
    await look('SkillEditor', button(page, 'Add step'));
    await tap(page, 'Back', 'Back', 'Back', 'Routines');
    await look('Routines', button(page, 'Start'));
    await first(page, /^Pull day/);
    await look('RoutineEditor', field(page, 'Sets'));
    await tap(page, 'Back', /^Build a routine/);
    await look('RoutineBuilder', button(page, 'Draft routine'));
    await tap(page, 'Back', /^Starter programmes/);
    await look('Programmes', button(page, /^Foundations/));
    await tap(page, /^Foundations/);
    await look('Programme', button(page, /rest/));
  },

  async 'exercises and settings'(page, look) {
    await tap(page, 'Exercises');
    await look('Exercises', button(page, /variations/));
    await pickExercise(page, 'Pull-up');
    await look('ExerciseDetail', heading(page, 'Recent sets'));
    await tap(page, 'Add variation');
    await look('EditVariation', field(page, 'Description'));
    await tap(page, 'Back', 'Back', 'Create');
    await look('NewExercise', field(page, 'Name'));
    await tap(page, 'Back', 'Back', 'Settings');
    await look('Settings', heading(page, 'Your data'));
    await tap(page, /^Bands/);
    await look('Bands', heading(page, 'Bands'));
    await tap(page, 'Create', 'Save');
    await look('a form with errors', page.getByRole('alert'));
    await tap(page, 'Close', 'Back', /^Backup, import/);
    await look('Transfer', button(page, 'Back up now'));
    await chooseFile(page, /^Restore a backup/, await saveFile(page, 'Back up now'));
    await look('Restore', button(page, 'Restore this backup'));
    await tap(page, 'Back');
    await chooseFile(page, /^Import workouts/, 'test/fixtures/imports/hevy.csv');
    await look('Import', button(page, /^Plancha/));
    await tap(page, 'Import 2 workouts');
    await look('what an import earned', button(page, 'Undo import'));
    await tap(page, 'Done', 'Exercises');
    await pickExercise(page, 'Plancha');
    await tap(page, 'Edit');
    await look('EditExercise', field(page, 'Name'));
    await tap(page, 'Back', 'Delete');
    await tap(sheet(page), 'Archive');
    await expect(heading(page, 'Exercises')).toBeVisible();
    await tap(page, 'Archived');
    await look('ArchivedExercises', button(page, /^Bring back/));
  },
};
