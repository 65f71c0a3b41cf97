import type { PlacedStep } from '../../catalogue/catalogue';
import { maxBy } from '../../collections';
import { isPassed, stepsOfLadder, stepToTrain } from '../ladder';
import { candidate, withoutOutgrown, type Candidate, type Request } from './needs';

interface Pattern {
  /** To choose from, the preferred first. */
  ladders: string[][];
  reason: string;
  /** A step to pass before the pattern is taken up. */
  after?: string;
}

/** The movements of a whole-body routine, in the order in which they are added. */
const PATTERNS: Pattern[] = [
  { ladders: [['push-up', 'one-arm-push-up']], reason: 'A push, for your chest and arms.' },
  { ladders: [['pull-up', 'archer-pull-up']], reason: 'An overhead pull, for your lats and grip.' },
  { ladders: [['row', 'one-arm-row']], reason: 'A row, for your upper back.' },
  {
    ladders: [['dip', 'ring-dip'], ['hspu']],
    reason: 'An upright push, for your shoulders.',
    after: 'push-up:standard',
  },
  {
    ladders: [
      ['squat', 'pistol'],
      ['squat', 'shrimp'],
    ],
    reason: 'A squat, so that your legs keep up.',
  },
  {
    ladders: [['nordic'], ['nordic:single-leg-hinge', 'slide']],
    reason: 'For your hamstrings and glutes.',
  },
  {
    ladders: [['hollow:full', 'toes-to-bar'], ['hollow']],
    reason: 'For a trunk that holds its line.',
  },
];

/** Few need to hold on to squat, and Easier leads back to it for those who do. */
const TOO_EASY_TO_ASSUME = 'squat.assisted';

function stepIn({ ladders, after }: Pattern, request: Request): PlacedStep | undefined {
  const { standings, catalogue, equipment } = request;
  const reached = ({ skill }: PlacedStep): number => standings.get(skill.id)?.reached ?? 0;
  const suits = ({ step, skill }: PlacedStep): boolean =>
    step.variationId !== TOO_EASY_TO_ASSUME || !!standings.get(skill.id)?.lastAttempt;
  const gate = catalogue.findStep(after ?? '');
  const options = ladders
    .map((ladder) => withoutOutgrown(stepsOfLadder(ladder, request), request).filter(suits))
    .flatMap((steps) => stepToTrain(steps, request, equipment) ?? [])
    .filter((placed) => placed.number >= reached(placed))
    .filter((placed) => reached(placed) > 0 || !gate || isPassed(gate, request));
  // A skill in progress comes before a new one, and both before one that has ended.
  return maxBy(options, (placed) => (isPassed(placed, request) ? -1 : Math.sign(reached(placed))));
}

interface Basic extends Candidate {
  /** A routine that has one of these exercises has the pattern already. */
  exerciseIds: Set<string>;
}

/** The trainee's step in each pattern that the equipment allows. Those ready to climb come first. */
export function basicsFor(request: Request): Basic[] {
  const { catalogue, standings } = request;
  const isReady = (placed: PlacedStep): boolean =>
    !isPassed(placed, request) &&
    !!standings.get(placed.skill.id)?.prerequisites.every((step) => isPassed(step, request));
  return PATTERNS.flatMap((pattern) => {
    const placed = stepIn(pattern, request);
    const steps = stepsOfLadder(pattern.ladders.flat(), request);
    const exerciseIds = new Set(
      steps.map(({ step }) => catalogue.movement(step.variationId).exercise.id),
    );
    return placed ? { ...candidate(placed, pattern.reason, request), exerciseIds } : [];
  }).sort((a, b) => Number(isReady(b)) - Number(isReady(a)));
}
