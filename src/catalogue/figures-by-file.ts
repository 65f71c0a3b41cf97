import balances from './poses/balances.json';
import bridges from './poses/bridges.json';
import dips from './poses/dips.json';
import flags from './poses/flags.json';
import floorCore from './poses/floor-core.json';
import handstands from './poses/handstands.json';
import hangingCore from './poses/hanging-core.json';
import hinges from './poses/hinges.json';
import levers from './poses/levers.json';
import liftsBack from './poses/lifts-back.json';
import liftsBench from './poses/lifts-bench.json';
import liftsBiceps from './poses/lifts-biceps.json';
import liftsChest from './poses/lifts-chest.json';
import liftsCore from './poses/lifts-core.json';
import liftsHinges from './poses/lifts-hinges.json';
import liftsLegIsolation from './poses/lifts-leg-isolation.json';
import liftsRows from './poses/lifts-rows.json';
import liftsShoulders from './poses/lifts-shoulders.json';
import liftsSquats from './poses/lifts-squats.json';
import liftsTriceps from './poses/lifts-triceps.json';
import liftsUpperBack from './poses/lifts-upper-back.json';
import muscleUps from './poses/muscle-ups.json';
import overheadPushes from './poses/overhead-pushes.json';
import planches from './poses/planches.json';
import planks from './poses/planks.json';
import pullUps from './poses/pull-ups.json';
import pushUps from './poses/push-ups.json';
import rows from './poses/rows.json';
import sits from './poses/sits.json';
import squats from './poses/squats.json';
import warmUps from './poses/warm-ups.json';

/** What each pose file holds, by variation id. */
export const figuresByFile: Record<string, Record<string, unknown>> = {
  balances,
  bridges,
  dips,
  flags,
  'floor-core': floorCore,
  handstands,
  'hanging-core': hangingCore,
  hinges,
  levers,
  'lifts-back': liftsBack,
  'lifts-bench': liftsBench,
  'lifts-biceps': liftsBiceps,
  'lifts-chest': liftsChest,
  'lifts-core': liftsCore,
  'lifts-hinges': liftsHinges,
  'lifts-leg-isolation': liftsLegIsolation,
  'lifts-rows': liftsRows,
  'lifts-shoulders': liftsShoulders,
  'lifts-squats': liftsSquats,
  'lifts-triceps': liftsTriceps,
  'lifts-upper-back': liftsUpperBack,
  'muscle-ups': muscleUps,
  'overhead-pushes': overheadPushes,
  planches,
  planks,
  'pull-ups': pullUps,
  'push-ups': pushUps,
  rows,
  sits,
  squats,
  'warm-ups': warmUps,
};
