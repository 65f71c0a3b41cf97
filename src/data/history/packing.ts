import type { LogEntry, LogSet } from '../../domain/history/types';
import type { PersonalRecord } from '../../domain/records/types';
import type { SetKind } from '../../domain/sessions/types';
import type { Peak, SessionPoint } from '../../domain/stats/session-point';
import type { Day, Instant } from '../../domain/time/types';

// What the cache holds by the ten thousand is stored as lists, because field names would be more
// than half of it, on disk and in every read.

type PackedSet = [
  id: string,
  kind: SetKind,
  reps: number | null,
  weightKg: number | null,
  holdSec: number | null,
  block: number,
  row: number,
  rare?: Pick<LogSet, 'sides' | 'band'>,
];

function packSet(set: LogSet): PackedSet {
  const { id, kind, reps, weightKg, holdSec, block, row, sides, band } = set;
  const packed: PackedSet = [id, kind, reps, weightKg, holdSec, block, row];
  if (sides || band) packed.push({ ...(sides && { sides }), ...(band && { band }) });
  return packed;
}

function unpackSet([id, kind, reps, weightKg, holdSec, block, row, rare]: PackedSet): LogSet {
  return { id, kind, reps, weightKg, holdSec, block, row, ...rare };
}

export type PackedEntry = [
  sessionId: string,
  startedAt: Instant,
  endedAt: Instant | null,
  day: Day,
  routineId: string | null,
  bodyWeightKg: number | null,
  sets: PackedSet[],
  records: PersonalRecord[],
];

export function packEntry(entry: LogEntry): PackedEntry {
  const { sessionId, startedAt, endedAt, day, routineId, bodyWeightKg, sets, records } = entry;
  return [sessionId, startedAt, endedAt, day, routineId, bodyWeightKg, sets.map(packSet), records];
}

export function unpackEntry(packed: PackedEntry): LogEntry {
  const [sessionId, startedAt, endedAt, day, routineId, bodyWeightKg, rows, records] = packed;
  const sets = rows.map(unpackSet);
  return { sessionId, startedAt, endedAt, day, routineId, bodyWeightKg, sets, records };
}

type Flag = 0 | 1;
type PackedPeak = [value: number, weightKg: number, record: Flag] | null;

const packPeak = (peak: Peak | null): PackedPeak =>
  peak && [peak.value, peak.weightKg, peak.record ? 1 : 0];

const unpackPeak = (packed: PackedPeak): Peak | null =>
  packed && { value: packed[0], weightKg: packed[1], record: packed[2] === 1 };

export type PackedPoint = [
  sessionId: string,
  day: Day,
  sets: number,
  reps: number,
  holdSec: number,
  volumeKg: number,
  volumeLb: number,
  lacksBodyWeight: Flag,
  longest: PackedPeak,
  heaviest: PackedPeak,
  strongest: PackedPeak,
];

export function packPoint(point: SessionPoint): PackedPoint {
  return [
    point.sessionId,
    point.day,
    point.sets,
    point.reps,
    point.holdSec,
    point.volume.kg,
    point.volume.lb,
    point.lacksBodyWeight ? 1 : 0,
    packPeak(point.longest),
    packPeak(point.heaviest),
    packPeak(point.strongest),
  ];
}

export function unpackPoint(packed: PackedPoint): SessionPoint {
  const [sessionId, day, sets, reps, holdSec, kg, lb, lacks, longest, heaviest, strongest] = packed;
  return {
    sessionId,
    day,
    sets,
    reps,
    holdSec,
    volume: { kg, lb },
    lacksBodyWeight: lacks === 1,
    longest: unpackPeak(longest),
    heaviest: unpackPeak(heaviest),
    strongest: unpackPeak(strongest),
  };
}
