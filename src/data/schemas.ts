import type { RxJsonSchema, TopLevelProperty } from 'rxdb';
import type { Exercise, Skill, Variation } from '../domain/catalogue/types';
import type { Routine } from '../domain/routines/types';
import type { Session } from '../domain/sessions/types';
import type { BodyWeightEntry } from '../domain/settings/types';
import type { SkillProgress } from '../domain/skills/types';
import type { CacheDocument } from './history/cache-documents';

export interface Documents {
  exercises: Exercise;
  variations: Variation;
  skills: Skill;
  routines: Routine;
  sessions: Session;
  progress: SkillProgress;
  weights: BodyWeightEntry;
  keyed: { key: string; value: unknown };
  cache: CacheDocument;
}

export type CollectionName = keyof Documents;

const id = { type: 'string', maxLength: 160 } as const;
const text = { type: 'string' } as const;
const number = { type: 'number' } as const;
const flag = { type: 'boolean' } as const;
const list = { type: 'array' } as const;
const object = { type: 'object' } as const;
const instant = { type: 'number', minimum: -1e14, maximum: 1e14, multipleOf: 1 } as const;
const optionalText: TopLevelProperty = { type: ['string', 'null'] };
const optionalNumber: TopLevelProperty = { type: ['number', 'null'] };

const catalogueEntry = { id, name: text, aliases: list, builtIn: flag, archived: flag };

type FieldOf<Document> = Document extends unknown ? keyof Document & string : never;

/** Nested values are held to their shape by the types, and by the readers of outside files. */
function schema<Document>(
  primaryKey: FieldOf<Document>,
  properties: Record<FieldOf<Document>, TopLevelProperty>,
  indexes: FieldOf<Document>[][] = [],
): RxJsonSchema<Document> {
  const described: RxJsonSchema<Record<string, unknown>> = {
    version: 0,
    type: 'object',
    primaryKey,
    properties,
    required: [primaryKey],
    internalIndexes: indexes.map((fields) => [...fields, primaryKey]),
  };
  return described as RxJsonSchema<Document>;
}

export const schemas: { [Name in CollectionName]: RxJsonSchema<Documents[Name]> } = {
  exercises: schema<Exercise>('id', {
    ...catalogueEntry,
    category: text,
    type: text,
    usesBodyWeight: flag,
    explanation: text,
    cues: list,
    faults: list,
    safety: optionalText,
    muscles: list,
    imageUri: optionalText,
    createdAt: instant,
  }),
  variations: schema<Variation>('id', {
    ...catalogueEntry,
    exerciseId: id,
    sortOrder: number,
    description: text,
    equipment: list,
    assisted: flag,
    perSide: flag,
    figureId: optionalText,
  }),
  skills: schema<Skill>('id', {
    ...catalogueEntry,
    category: text,
    level: optionalText,
    explanation: text,
    imageUri: optionalText,
    steps: list,
    requiredStepIds: list,
  }),
  routines: schema<Routine>('id', {
    id,
    name: text,
    notes: text,
    items: list,
    createdAt: instant,
    updatedAt: instant,
  }),
  sessions: schema<Session>(
    'id',
    {
      id,
      status: id,
      title: text,
      notes: text,
      startedAt: instant,
      endedAt: optionalNumber,
      day: id,
      bodyWeightKg: optionalNumber,
      sourceRoutineId: optionalText,
      clonedFromSessionId: optionalText,
      blocks: list,
      timers: object,
      importKey: id,
      importId: id,
      importMarks: object,
      beforeImports: list,
    },
    [
      ['status', 'startedAt'],
      ['sourceRoutineId', 'status', 'startedAt'],
      ['bodyWeightKg'],
      ['importKey'],
      ['importId'],
    ],
  ),
  progress: schema<SkillProgress>('skillId', {
    skillId: id,
    goal: { type: ['object', 'null'] },
    decisions: object,
  }),
  weights: schema<BodyWeightEntry>('day', { day: id, weightKg: number }),
  keyed: schema<Documents['keyed']>('key', { key: id, value: {} }),
  cache: schema<CacheDocument>(
    'id',
    {
      id,
      history: object,
      sessionCount: number,
      quarters: list,
      trainedAt: instant,
      recordDay: id,
      quarter: number,
      opening: object,
      entries: list,
      variationId: id,
      points: list,
      sessions: list,
    },
    [['trainedAt'], ['recordDay']],
  ),
};
