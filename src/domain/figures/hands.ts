import type { Paint } from './drawing';
import type { HandName } from './format';

/**
 * A thick line through some points, or a convex patch round them. The points are written as
 * `x,y x,y`, from the middle of the close-up with y downwards.
 */
export interface Mark {
  paint: Paint;
  points: string;
  /** Half the line's thickness. A patch has none. */
  radius?: number;
}

const line = (paint: Paint, radius: number, points: string): Mark => ({ paint, radius, points });
const flesh = (points: string): Mark => ({ paint: 'skin', points });
const finger = (points: string) => line('skin', 1.9, points);
const outlined = (mark: Mark): Mark[] => [{ ...mark, paint: 'outline' }, mark];

const BAR = line('load', 2.6, '-21,-6 21,-6');
const FOREARM = flesh('-4.5,6 4.5,6 6,24 -6,24');
const FIST = flesh('-8.5,-9 8.5,-9 8.5,3 4,11 -4,11 -8.5,3');
const KNUCKLES = [-6.6, -2.2, 2.2, 6.6];

/** Degrees clockwise from the right. */
function arc(x: number, y: number, radius: number, from: number, to: number): string {
  return Array.from({ length: 9 }, (_, index) => {
    const angle = ((from + ((to - from) * index) / 8) * Math.PI) / 180;
    return `${x + radius * Math.cos(angle)},${y + radius * Math.sin(angle)}`;
  }).join(' ');
}

const overFloor = (touching: string[], folded: string[]): Mark[] => [
  line('load', 1, '-15,15.5 15,15.5'),
  flesh('-5.5,-24 5.5,-24 4.5,-9 -4.5,-9'),
  flesh('-4,-14 4,-14 8.5,-6 8.5,1 -8.5,1 -8.5,-6'),
  ...touching.map(finger),
  ...folded.map(finger).flatMap(outlined),
];

const flatHand = (side: number): Mark[] =>
  [
    flesh('7,7 14,3 21,13 13,20'),
    flesh('6,-2 15,-6 17.5,3 14,10 7,9'),
    ...['8,4 1.7,9', '8.5,-1 1.7,-10', '11,-3 5,-13.5', '13.5,-3 9.5,-13.5', '16,0 14,-10.5'].map(
      (points) => line('skin', 1.55, points),
    ),
  ].map((mark) => ({
    ...mark,
    points: mark.points.replace(/[\d.]+(?=,)/g, (x) => String(Number(x) * side)),
  }));

/** Back to front. A hand on a bar is drawn as its owner sees it. */
export const HANDS: Record<HandName, Mark[]> = {
  overhand: [
    BAR,
    ...outlined(FIST),
    ...KNUCKLES.flatMap((x) => outlined(finger(`${x},-11 ${x},-7`))),
    flesh('-8.5,-8 8.5,-8 8.5,0 -8.5,0'),
    finger('-5,7 -11,1.5 -11.5,-2'),
    FOREARM,
  ],
  underhand: [
    FOREARM,
    FIST,
    ...outlined(BAR),
    ...KNUCKLES.flatMap((x) => outlined(finger(`${x},-11 ${x},-2.5`))),
    ...outlined(finger('10,1 3,2.2')),
    line('skin', 2.3, '4.5,7.5 10,1.4'),
  ],
  falseGrip: [
    line('load', 1.8, arc(-1, -7, 13, -90, 270)),
    ...outlined(line('skin', 4.6, '-7,20 -5,1.5')),
    line('skin', 4.7, '-5,1 2,-3'),
    ...['6,-9 12.6,-9.6', '6,-5.4 12.6,-5', '5,-2.4 11,-0.6', '3,0 8.2,3.2'].flatMap((points) =>
      outlined(finger(points)),
    ),
    line('skin', 4.4, '0.5,-1.5 3,-6.6'),
  ],
  turnedOut: [
    line('load', 1.8, arc(0, -10, 15, -35, 215)),
    flesh('-5.5,-24 5.5,-24 4.5,-6 -4.5,-6'),
    flesh('-4,-11 4,-11 8.5,-4 8.5,4 -8.5,4 -8.5,-4'),
    finger('5,-7 11,-4 15,-4.5'),
    ...KNUCKLES.flatMap((x) => outlined(finger(`${x},0 ${x},6.5`))),
    ...['-10,13 0,16 11,12', '5.5,11.5 11,12', '8.5,17 11,12'].map((points) =>
      line('band', 1.1, points),
    ),
  ],
  fiveFingers: overFloor(
    [
      '-6,-7 -11.5,2 -13,12.5',
      '-5,-1 -6.4,12.5',
      '-0.5,-1 -0.2,12.5',
      '3.5,-1 6,12.5',
      '6.6,-2 12.2,12.5',
    ],
    [],
  ),
  twoFingers: overFloor(['-6.4,-1 -8,12.5', '-2.2,-1 -1,12.5'], ['2.6,-3 2.6,2', '6.8,-3 6.8,1']),
  oneFinger: overFloor(['-6.5,-1 -6.5,12.5'], ['-2,-3 -2,2.5', '2.4,-3 2.4,2', '6.8,-3 6.8,1']),
  diamond: [-1, 1].flatMap(flatHand),
};
