import { traineeAt } from '../../test/support/placed';
import { catalogue, newId, routine } from '../../test/support/workouts';
import { LEVELS } from '../domain/catalogue/types';
import { missingEquipment } from '../domain/coaching/equipment';
import { stepsOfLadder } from '../domain/coaching/ladder';
import { isCopyOf, routinesOf } from '../domain/coaching/programme';
import { programmes } from './programmes';

const linesOf = ({ days }) => days.flatMap(({ groups }) => groups.flatMap(({ lines }) => lines));

test.each(programmes)('$name names only what the catalogue has', (programme) => {
  expect(LEVELS).toContain(programme.level);
  for (const { ladder, variationId } of linesOf(programme)) {
    const found = ladder?.map((id) => catalogue.findSkill(id) ?? catalogue.findStep(id));
    expect(found ?? [catalogue.findMovement(variationId)]).not.toContain(undefined);
  }
});

test.each(programmes)('$name has each line once a day, however far the trainee is', (programme) => {
  for (let reached = 0; reached <= 7; reached++) {
    const trainee = traineeAt(Object.fromEntries(catalogue.skills.map(({ id }) => [id, reached])));
    const days = routinesOf(programme, trainee, newId);
    const distinct = days.flatMap(({ items }) => [
      ...new Set(items.map((item) => item.variationId)),
    ]);
    expect(distinct).toHaveLength(linesOf(programme).length);
  }
});

test('the circuit never needs more than a wall, a door frame and a chair', () => {
  const lines = linesOf(programmes.find(({ id }) => id === 'living-room'));
  const steps = stepsOfLadder(
    lines.flatMap(({ ladder = [] }) => ladder),
    traineeAt(),
  );
  expect(
    steps.flatMap(({ step }) => missingEquipment(step, ['wall', 'pole', 'bench'], catalogue)),
  ).toEqual([]);
});

test.each(programmes)(
  '$name knows a renamed copy from a routine that shares its name',
  (programme) => {
    const [copy] = routinesOf(programme, traineeAt(), newId);
    expect(programmes.filter((one) => isCopyOf(one, { ...copy, name: 'Mine' }))).toEqual([
      programme,
    ]);
    expect(isCopyOf(programme, routine([], { name: copy.name }))).toBe(false);
  },
);
