import type { ExerciseEntry } from './entries';
import armBalances from './exercises/arm-balances.json';
import backAndBridges from './exercises/back-and-bridges.json';
import crunches from './exercises/crunches.json';
import dips from './exercises/dips.json';
import flags from './exercises/flags.json';
import handstands from './exercises/handstands.json';
import hangs from './exercises/hangs.json';
import hinges from './exercises/hinges.json';
import hollowAndArch from './exercises/hollow-and-arch.json';
import ironCross from './exercises/iron-cross.json';
import lSits from './exercises/l-sits.json';
import legRaises from './exercises/leg-raises.json';
import levers from './exercises/levers.json';
import liftsBack from './exercises/lifts-back.json';
import liftsBiceps from './exercises/lifts-biceps.json';
import liftsChest from './exercises/lifts-chest.json';
import liftsCore from './exercises/lifts-core.json';
import liftsHinges from './exercises/lifts-hinges.json';
import liftsLegIsolation from './exercises/lifts-leg-isolation.json';
import liftsShoulders from './exercises/lifts-shoulders.json';
import liftsSquats from './exercises/lifts-squats.json';
import liftsTriceps from './exercises/lifts-triceps.json';
import liftsUpperBack from './exercises/lifts-upper-back.json';
import muscleUps from './exercises/muscle-ups.json';
import overheadPush from './exercises/overhead-push.json';
import planche from './exercises/planche.json';
import planks from './exercises/planks.json';
import pullUps from './exercises/pull-ups.json';
import pushUps from './exercises/push-ups.json';
import rollouts from './exercises/rollouts.json';
import rows from './exercises/rows.json';
import singleLegSquats from './exercises/single-leg-squats.json';
import squats from './exercises/squats.json';
import warmUps from './exercises/warm-ups.json';

/** TypeScript widens JSON's strings, so the tests check the shape that is asserted here. */
export const exerciseFiles = [
  armBalances,
  backAndBridges,
  crunches,
  dips,
  flags,
  handstands,
  hangs,
  hinges,
  hollowAndArch,
  ironCross,
  lSits,
  legRaises,
  levers,
  liftsBack,
  liftsBiceps,
  liftsChest,
  liftsCore,
  liftsHinges,
  liftsLegIsolation,
  liftsShoulders,
  liftsSquats,
  liftsTriceps,
  liftsUpperBack,
  muscleUps,
  overheadPush,
  planche,
  planks,
  pullUps,
  pushUps,
  rollouts,
  rows,
  singleLegSquats,
  squats,
  warmUps,
] as ExerciseEntry[][];
