import type { Catalogue } from '../catalogue/catalogue';
import type { SkillStep } from '../catalogue/types';
import { groupBy } from '../collections';
import type { Format } from '../format/format';
import type { LogEntry } from '../history/types';
import { stepName, toPercent } from '../skills/describe-step';
import { nearnessOf } from '../skills/nearness';
import type { SkillStanding } from '../skills/standing';
import { byDay } from '../time/day';
import type { Day, Instant } from '../time/types';
import { factLine } from '../words';
import type { Datum, Series } from './series';

/** From this many workouts on, a step further up is being trained and not just tried. */
const WORKOUTS_TO_SKIP_AHEAD = 3;

export interface JourneySources {
  standing: SkillStanding;
  /** For each step, its variation's log, oldest first. */
  logs: readonly (readonly LogEntry[])[];
}

/** A workout's go at one step, or the day on which the step was marked as mastered. */
interface Attempt {
  day: Day;
  startedAt: Instant;
  sessionId: string | null;
  step: SkillStep;
  /** Counted from 0, so it is also the level at which the step begins. */
  index: number;
  summary: string | null;
  /** Of the criterion, from 0 to 1. */
  share: number;
  masters: boolean;
  /** The step is being trained, and not just tried. */
  firm: boolean;
}

type JourneyDatum = Datum & { attempt: Attempt };

function attemptsIn(
  { standing, logs }: JourneySources,
  catalogue: Catalogue,
  format: Format,
): Attempt[] {
  return standing.skill.steps.flatMap((step, index) => {
    const movement = catalogue.movement(step.variationId);
    const mastery = standing.masteries[index];
    const attempts: Attempt[] = [];
    for (const { day, startedAt, sessionId, sets, bodyWeightKg } of logs[index] ?? []) {
      // Judged as if under way, since a finished workout that meets the criterion would be taken
      // for one that the trainee unmastered.
      const { share, summary } = nearnessOf(
        { sets, bodyWeightKg, endedAt: null },
        step,
        movement,
        format,
      );
      const unmastered = share === 1 && !(mastery && mastery.masteredOn <= day);
      if (share === 0 || unmastered) continue;
      const masters = mastery?.source === 'auto' && mastery.evidence.sessionId === sessionId;
      const firm = attempts.length + 1 >= WORKOUTS_TO_SKIP_AHEAD;
      attempts.push({ day, startedAt, sessionId, step, index, summary, share, masters, firm });
    }
    if (mastery?.source === 'manual') {
      const when = { day: mastery.masteredOn, startedAt: 0, sessionId: null };
      attempts.push({ ...when, step, index, summary: null, share: 1, masters: true, firm: true });
    }
    return attempts;
  });
}

function isInReach(
  { step, index, share, firm }: Attempt,
  level: number,
  steps: readonly SkillStep[],
): boolean {
  if (share === 1) return true;
  // A 2 s handstand goes towards the step that asks for 5 s, and not yet the one that asks for 30.
  const stillAhead = steps.slice(Math.floor(level), index);
  if (stillAhead.some(({ variationId }) => variationId === step.variationId)) return false;
  // One try at a far harder step would otherwise flatten the line for months.
  return firm || level === 0 || index <= Math.ceil(level);
}

/** One point for each workout or day of marking. 2.4 is 40% of the way through the third step. */
function journeyOf(sources: JourneySources, catalogue: Catalogue, format: Format): JourneyDatum[] {
  const attempts = attemptsIn(sources, catalogue, format).sort(
    (a, b) => byDay(a, b) || a.startedAt - b.startedAt || a.index - b.index,
  );
  const journey: JourneyDatum[] = [];
  let level = 0;
  for (const [key, together] of groupBy(attempts, ({ sessionId, day }) => sessionId ?? day)) {
    let attempt: Attempt | undefined;
    let milestone = false;
    for (const next of together) {
      // Work on a step below the one reached, or its late mastery, has no place on the line.
      if (next.index + 1 < level || !isInReach(next, level, sources.standing.skill.steps)) continue;
      milestone ||= next.masters && level < next.index + 1;
      level = Math.max(level, next.index + next.share);
      attempt = next;
    }
    if (!attempt) continue;
    const { day, sessionId } = attempt;
    const workouts = sessionId === null ? [] : [{ sessionId, day }];
    journey.push({ key, day, value: level, attempt, workouts, milestone, pinned: milestone });
  }
  return journey;
}

/** "Step 3 · 40%" or "Step 2 mastered". */
function describeLevel(level: number, milestone?: boolean): string {
  const whole = Number.isInteger(level);
  if (whole && milestone) return `Step ${level} mastered`;
  const percent = whole ? 100 : Math.min(99, toPercent(level % 1));
  return factLine(`Step ${Math.ceil(level)}`, `${percent}%`);
}

export function journeySeries(
  sources: JourneySources,
  catalogue: Catalogue,
  today: Day,
  format: Format,
): Series<JourneyDatum> {
  return {
    name: 'Skill journey',
    caption: 'Each band is one step',
    whole: true,
    data: journeyOf(sources, catalogue, format),
    describe: ({ day, value, milestone, attempt: { step, index, summary } }) => ({
      when: format.day(day, today),
      value: describeLevel(value, milestone),
      detail: stepName({ skill: sources.standing.skill, step, number: index + 1 }, catalogue),
      more: summary ?? 'marked as mastered',
    }),
  };
}
