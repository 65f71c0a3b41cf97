import { sumBy, unique } from '../../collections';
import type { PathNode } from './path-to';

/** A place in a row: a skill, or a lane that takes the lines to a lower skill past this row. */
export interface Slot {
  id: string;
  node: PathNode | null;
  above: Slot[];
  below: Slot[];
}

/** The skills that no waiting one rests on. Those with more beneath them should go first. */
function nextInLine(waiting: readonly PathNode[]): PathNode[] {
  const depths = new Map<string, number>();
  const depthOf = (id: string): number => {
    if (!depths.has(id)) {
      depths.set(id, 0);
      const beneath = waiting.find((node) => node.id === id)?.restsOn ?? [];
      depths.set(id, 1 + Math.max(0, ...beneath.map(depthOf)));
    }
    return depths.get(id) ?? 0;
  };
  const carrying = new Set(waiting.flatMap(({ restsOn }) => restsOn));
  return waiting
    .filter(({ id }) => !carrying.has(id))
    .sort((a, b) => depthOf(b.id) - depthOf(a.id));
}

function fillRows(nodes: readonly PathNode[], columns: number): Slot[][] {
  const rows: Slot[][] = [];
  let waiting = nodes;
  let placed = nodes.slice(0, 1);
  while (placed.length > 0) {
    const upper = rows.at(-1) ?? [];
    const leadsTo = ({ id, node }: Slot): string[] => node?.restsOn ?? [id];
    const row = unique([...upper.flatMap(leadsTo), ...placed.map(({ id }) => id)]).map(
      (id): Slot => ({
        id,
        node: placed.find((node) => node.id === id) ?? null,
        above: upper.filter((slot) => leadsTo(slot).includes(id)),
        below: [],
      }),
    );
    for (const slot of row) for (const { below } of slot.above) below.push(slot);
    rows.push(row);
    waiting = waiting.filter((node) => !placed.includes(node));
    placed = nextInLine(waiting).slice(0, columns);
  }
  return rows;
}

export function countCrossings(rows: readonly Slot[][]): number {
  return sumBy([...rows.entries()], ([level, row]) => {
    const lower = rows[level + 1] ?? [];
    const lines = row.flatMap(({ below }, from) =>
      below.map((slot) => ({ from, to: lower.indexOf(slot) })),
    );
    return sumBy(lines, (a) => lines.filter((b) => a.from < b.from && a.to > b.to).length);
  });
}

/** Sorts each row in turn by where its slots' neighbours stand in the row before. */
function sweep(rows: readonly Slot[][], side: 'above' | 'below'): Slot[][] {
  const swept: Slot[][] = [];
  for (const row of rows) {
    const fixed = swept.at(-1) ?? [];
    const across = (slot: Slot, within: Slot[]) => (within.indexOf(slot) + 0.5) / within.length;
    const pull = (slot: Slot): number =>
      slot[side].length > 0
        ? sumBy(slot[side], (other) => across(other, fixed)) / slot[side].length
        : across(slot, row);
    swept.push([...row].sort((a, b) => pull(a) - pull(b) || row.indexOf(a) - row.indexOf(b)));
  }
  return swept;
}

const SWEEPS = 8;

/** Rows from the goal down, with each skill under all that rest on it and few lines crossing. */
export function pathRows(nodes: readonly PathNode[], columns: number): Slot[][] {
  let rows = fillRows(nodes, columns);
  let best = rows;
  for (let turn = 0; turn < SWEEPS && countCrossings(best) > 0; turn++) {
    rows = turn % 2 === 0 ? sweep(rows, 'above') : sweep([...rows].reverse(), 'below').reverse();
    if (countCrossings(rows) < countCrossings(best)) best = rows;
  }
  return best;
}
