import fc from 'fast-check';
import { ownSkill, standingsWith } from '../../../../test/support/skills';
import { catalogue } from '../../../../test/support/workouts';
import { createCatalogue } from '../../catalogue/catalogue';
import { layOutPath } from './path-layout';
import { countCrossings, pathRows } from './path-rows';
import { pathTo } from './path-to';

const NODE = { nodeWidth: { min: 74, max: 104 }, nodeHeight: 125 };
const FRAMES = [
  { ...NODE, width: 358 },
  { ...NODE, width: 328 },
  { ...NODE, width: 288 },
  { nodeWidth: { min: 148, max: 208 }, nodeHeight: 173, width: 358 },
  { nodeWidth: { min: 148, max: 208 }, nodeHeight: 173, width: 288 },
];
const SLACK = 1e-6;

const untrained = standingsWith([]);
const path = (skillId, mastered = []) =>
  pathTo(catalogue.findSkill(skillId), standingsWith(mastered));

function faultsOf(nodesToDraw, frame) {
  const { nodes, stretches, nodeWidth, height } = layOutPath(nodesToDraw, frame);
  const isAt = (point, x, y) => Math.abs(point.x - x) < SLACK && point.y === y;
  const faults = nodes.length === nodesToDraw.length ? [] : ['a skill is left out'];

  for (const { id, x, y, restsOn } of nodes) {
    const inside =
      x > -SLACK && x + nodeWidth < frame.width + SLACK && y + frame.nodeHeight <= height;
    if (!inside) faults.push(`${id} leaves the frame`);
    if (
      nodes.some(
        (other) => other.id !== id && other.y === y && Math.abs(other.x - x) < nodeWidth + 5,
      )
    ) {
      faults.push(`${id} touches a neighbour`);
    }
    if (
      stretches.some(({ from }) => from.y === y && from.x > x - 2 && from.x < x + nodeWidth + 2)
    ) {
      faults.push(`a line runs through ${id}`);
    }
    for (const lower of nodes.filter((other) => restsOn.includes(other.id))) {
      let end = { x: x + nodeWidth / 2, y: y + frame.nodeHeight };
      while (end && end.y < lower.y) {
        end = stretches.find(
          ({ from, towards }) => towards === lower.id && isAt(from, end.x, end.y),
        )?.to;
      }
      if (!end || !isAt(end, lower.x + nodeWidth / 2, lower.y))
        faults.push(`no line leads from ${id} down to ${lower.id}`);
    }
  }
  return faults;
}

describe('the path to a goal', () => {
  it('asks each skill for the highest step that anything above it needs', () => {
    expect(path('front-lever').map(({ id, needed, restsOn }) => [id, needed, restsOn])).toEqual([
      ['front-lever', 5, ['skin-the-cat']],
      ['row', 5, []],
      ['skin-the-cat', 3, ['toes-to-bar']],
      ['pull-up', 6, ['row']],
      ['toes-to-bar', 2, ['pull-up', 'hollow']],
      ['hollow', 3, []],
    ]);
  });

  it.each([
    [[], ['ahead', 'ahead', 'now']],
    [['row:incline'], ['ahead', 'now', 'done']],
    [['row:wide'], ['ahead', 'now', 'done']],
    [['pull-up:scapular'], ['ahead', 'now', 'now']],
    [
      ['row:incline', 'pull-up:standard'],
      ['now', 'done', 'done'],
    ],
  ])('with %j mastered, has archer, pull-up and row %j', (mastered, states) => {
    expect(path('archer-pull-up', mastered).map(({ state }) => state)).toEqual(states);
  });
});

describe('the map', () => {
  it.each(FRAMES)('of every bundled skill fits $width with nodes of $nodeWidth.min', (frame) => {
    const faults = catalogue.skills.flatMap((skill) =>
      faultsOf(pathTo(skill, untrained), frame).map((fault) => `${skill.id}: ${fault}`),
    );
    expect(faults).toEqual([]);
  });

  it('has few crossing lines, even for the iron cross', () => {
    const crossings = (skill) => countCrossings(pathRows(pathTo(skill, untrained), 4));
    expect(path('iron-cross')).toHaveLength(16);
    expect(Math.max(...catalogue.skills.map(crossings))).toBeLessThanOrEqual(3);
  });

  it('hangs a chain straight under its goal', () => {
    const { nodes } = layOutPath(path('front-lever'), FRAMES[0]);
    expect(nodes.slice(0, 3).map(({ x }) => x)).toEqual([127, 127, 127]);
  });

  it('holds for any skills that a trainee could make', () => {
    const links = fc.array(fc.uniqueArray(fc.nat(19), { maxLength: 9 }), {
      minLength: 20,
      maxLength: 20,
    });
    fc.assert(
      fc.property(links, fc.constantFrom(...FRAMES), (required, frame) => {
        const skills = required.map((others, at) =>
          ownSkill(
            `s${at}`,
            ['dip.standard'],
            others.filter((other) => other > at).map((other) => `s${other}:1`),
          ),
        );
        const within = createCatalogue({ exercises: [], variations: [], skills });
        expect(faultsOf(pathTo(skills[0], standingsWith([], { within })), frame)).toEqual([]);
      }),
      { seed: 11, numRuns: 60 },
    );
  });
});
