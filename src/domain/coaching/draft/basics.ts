import type { PlacedStep } from '../../catalogue/catalogue';
import type { Category } from '../../catalogue/types';
import { maxBy } from '../../collections';
import { isPassed, stepsOfLadder, stepToTrain } from '../ladder';
import { candidate, withoutOutgrown, type Candidate, type Request } from './needs';

interface Pattern {
  /** To choose from, the preferred first. */
  ladders: string[][];
  /** A step to pass before the pattern is taken up. */
  after?: string;
}

/** The movements of a whole-body routine, in the order in which they are added. */
const PATTERNS: Pattern[] = [
  { ladders: [['push-up', 'one-arm-push-up']] },
  { ladders: [['row', 'one-arm-row']] },
  { ladders: [['pull-up', 'archer-pull-up']] },
  { ladders: [['dip', 'ring-dip'], ['hspu']], after: 'push-up:standard' },
  {
    ladders: [
      ['squat', 'pistol'],
      ['squat', 'shrimp'],
    ],
  },
  { ladders: [['nordic'], ['nordic:single-leg-hinge', 'slide']] },
  { ladders: [['hollow:full', 'toes-to-bar'], ['hollow']] },
];

const REASONS: Partial<Record<Category, string>> = {
  push: 'Balances the pulling.',
  pull: 'Balances the pushing.',
  legs: 'Keeps your legs in step with the rest.',
  core: 'For a trunk that holds its line.',
};

function stepIn({ ladders, after }: Pattern, request: Request): PlacedStep | undefined {
  const reached = ({ skill }: PlacedStep): number => request.standings.get(skill.id)?.reached ?? 0;
  const gate = request.catalogue.findStep(after ?? '');
  const options = ladders
    .map((ladder) => withoutOutgrown(stepsOfLadder(ladder, request), request))
    .flatMap((steps) => stepToTrain(steps, request, request.equipment) ?? [])
    .filter((placed) => placed.number >= reached(placed))
    .filter((placed) => reached(placed) > 0 || !gate || isPassed(gate, request));
  // A skill in progress comes before a new one, and both before one that has ended.
  return maxBy(options, (placed) => (isPassed(placed, request) ? -1 : Math.sign(reached(placed))));
}

export interface Basic extends Candidate {
  /** A routine that has one of these exercises has the pattern already. */
  exerciseIds: Set<string>;
}

/** The trainee's step in each pattern that the equipment allows. */
export function basicsFor(request: Request): Basic[] {
  return PATTERNS.flatMap((pattern) => {
    const placed = stepIn(pattern, request);
    const exerciseIds = stepsOfLadder(pattern.ladders.flat(), request).map(
      ({ step }) => request.catalogue.movement(step.variationId).exercise.id,
    );
    return placed
      ? {
          ...candidate(placed, REASONS[placed.skill.category] ?? '', request),
          exerciseIds: new Set(exerciseIds),
        }
      : [];
  });
}
