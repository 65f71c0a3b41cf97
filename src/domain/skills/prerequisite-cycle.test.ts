import fc from 'fast-check';
import { findPrerequisiteCycle } from './prerequisite-cycle';

function cycleIn(requirements) {
  const skills = Object.entries(requirements).map(([id, required]) => ({
    id,
    steps: [{ id: `${id}:first` }, { id: `${id}:last` }],
    requiredStepIds: required.map((other) => `${other}:last`),
  }));
  return findPrerequisiteCycle(skills)?.map(({ id }) => id) ?? null;
}

test('two routes to one prerequisite are no cycle', () => {
  expect(cycleIn({ a: ['b', 'c'], b: ['d'], c: ['d'], d: [] })).toBeNull();
});

test('a step that no skill has is ignored', () => {
  expect(cycleIn({ a: ['gone'] })).toBeNull();
});

test('a skill that requires its own step is a cycle', () => {
  expect(cycleIn({ a: ['a'] })).toEqual(['a']);
});

test('a cycle is given in order, from the first skill', () => {
  expect(cycleIn({ a: ['d', 'c'], b: ['a'], c: ['b'], d: [] })).toEqual(['a', 'c', 'b']);
});

test('skills that only lead to a cycle are not part of it', () => {
  expect(cycleIn({ a: ['b'], b: ['c'], c: ['b'] })).toEqual(['b', 'c']);
});

test('a cycle is found exactly when the skills cannot be learnt in any order', () => {
  const ids = [...'abcdef'];
  const required = fc.subarray(ids, { maxLength: 2 });
  const graphs = fc.record(Object.fromEntries(ids.map((id) => [id, required])));

  fc.assert(
    fc.property(graphs, (requirements) => {
      const learnable = ids.reduce(
        (learnt) => ids.filter((id) => requirements[id].every((other) => learnt.includes(other))),
        [],
      );
      expect(cycleIn(requirements) === null).toBe(learnable.length === ids.length);
    }),
    { seed: 1 },
  );
});
