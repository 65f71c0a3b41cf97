import { sumBy } from '../../collections';
import { clamp } from '../../limits';
import { pathRows, type Slot } from './path-rows';
import type { PathNode } from './path-to';

export interface MapFrame {
  width: number;
  /** The narrowest and widest that a node may be. */
  nodeWidth: { min: number; max: number };
  nodeHeight: number;
}

interface Point {
  x: number;
  y: number;
}

/** Part of a line: from one row to the next, or straight down a lane. */
export interface Stretch {
  from: Point;
  to: Point;
  /** The skill at the line's lower end. */
  towards: string;
}

interface PathLayout {
  height: number;
  nodeWidth: number;
  /** Each with its top left corner, in reading order. */
  nodes: (PathNode & Point)[];
  stretches: Stretch[];
}

const NODE_GAP = 6;
const LANE_WIDTH = 10;
const ROW_GAP = 36;

/** The centres nearest the wanted ones at which neighbours neither overlap nor leave the frame. */
function spread(row: readonly { wanted: number; size: number }[], width: number): number[] {
  const push = (items: typeof row): number[] => {
    let taken = 0;
    let left = sumBy(items, ({ size }) => size);
    return items.map(({ wanted, size }) => {
      const start = clamp(wanted - size / 2, { min: taken, max: width - left });
      taken = start + size;
      left -= size;
      return start + size / 2;
    });
  };
  // Pushing from one side alone would lean the whole map the other way.
  const mirrored = push(row.map((item) => ({ ...item, wanted: width - item.wanted })).reverse());
  return push(row).map((centre, index) => (centre + width - (mirrored.at(-1 - index) ?? 0)) / 2);
}

/** Each slot hangs as nearly as it can under those that rest on it. */
function centres(rows: readonly Slot[][], nodeSize: number, width: number): (slot: Slot) => number {
  const found = new Map<Slot, number>();
  const centreOf = (slot: Slot): number => found.get(slot) ?? width / 2;
  for (const row of rows.slice(1)) {
    const { nodes, lanes } = countSlots(row);
    const laneSize = Math.min(2 * LANE_WIDTH, (width - nodes * nodeSize) / lanes);
    const wishes = row.map(({ node, above }) => ({
      wanted: sumBy(above, centreOf) / above.length,
      size: node ? nodeSize : laneSize,
    }));
    const granted = spread(wishes, width);
    row.forEach((slot, index) => found.set(slot, granted[index] ?? 0));
  }
  return centreOf;
}

function countSlots(row: readonly Slot[]): { nodes: number; lanes: number } {
  const nodes = row.filter(({ node }) => node).length;
  return { nodes, lanes: row.length - nodes };
}

/** Fits a path into the frame's width. It grows downwards only, so it never scrolls sideways. */
export function layOutPath(path: readonly PathNode[], frame: MapFrame): PathLayout {
  // Each node brings half a gap on either side, which at the edges lies outside the frame.
  const width = frame.width + NODE_GAP;
  const columns = Math.floor((width - LANE_WIDTH) / (frame.nodeWidth.min + NODE_GAP));
  const rows = pathRows(path, Math.max(1, columns));
  const room = rows.map(countSlots).map(({ nodes, lanes }) => (width - lanes * LANE_WIDTH) / nodes);
  const nodeWidth = clamp(Math.floor(Math.min(...room)) - NODE_GAP, frame.nodeWidth);
  const centreOf = centres(rows, nodeWidth + NODE_GAP, width);

  const pitch = frame.nodeHeight + ROW_GAP;
  const layout: PathLayout = {
    height: rows.length * pitch - ROW_GAP,
    nodeWidth,
    nodes: [],
    stretches: [],
  };
  const at = (slot: Slot, y: number): Point => ({ x: centreOf(slot) - NODE_GAP / 2, y });
  for (const [level, row] of rows.entries()) {
    for (const slot of row) {
      const top = at(slot, level * pitch);
      const bottom = at(slot, top.y + frame.nodeHeight);
      if (slot.node) layout.nodes.push({ ...slot.node, x: top.x - nodeWidth / 2, y: top.y });
      else layout.stretches.push({ from: top, to: bottom, towards: slot.id });
      for (const lower of slot.below) {
        layout.stretches.push({ from: bottom, to: at(lower, top.y + pitch), towards: lower.id });
      }
    }
  }
  return layout;
}
