import { EXPORT_COLUMNS, type ExportField } from '../../export/columns';

export type Field =
  ExportField | 'time' | 'duration' | 'equipment' | 'sets' | 'unit' | 'distance' | 'warmUp' | 'rir';

/** A row's cells that are not blank, trimmed. An unnamed one took its exercise from above. */
export type Row = { line: number; problem?: string; unnamed?: true } & Partial<
  Record<Field, string>
>;

export interface Column {
  index: number;
  name: string;
  /** The unit in "Weight (kg)" or "duration_seconds", or empty. */
  unit: string;
  isNumbered: boolean;
}

export type Columns = Partial<Record<Field, Column>>;

export interface Layout {
  source: string;
  /** Each field's headings, parted by `|`, best first. Case, accents and a unit do not matter. */
  headings: Partial<Record<Field, string>>;
  /** The fields that mark a header as this layout's, besides those that every layout needs. */
  marks: Field[];
  /** Its set numbers start again when an exercise recurs. Otherwise a name is one block. */
  numbersSets?: true;
  /** It writes a line break as a backslash and an n. */
  escapesNewlines?: true;
  /** Zeros, unticked sets and long workouts are meant. */
  exact?: true;
  /** Cells may be lists, and blanks may repeat the row above. */
  handKept?: true;
}

export const SPREADSHEET: Layout = {
  source: 'a spreadsheet',
  marks: [],
  handKept: true,
  headings: {
    start:
      'Date|Workout date|Training date|Session date|Date time|Timestamp|Datum|Fecha|Data|' +
      'Start time|Start|Day|When|Tag|Jour|Día',
    title: 'Workout|Workout name|Session|Routine|Title',
    exercise:
      'Exercise|Exercises|Exercise name|Exercise title|Excercise|Movement|Move|Lift|Skill|' +
      'Activity|Übung|Exercice|Ejercicio|Exercício|Esercizio|Oefening|Name',
    variation: 'Variation|Variant|Variante|Progression|Level',
    equipment: 'Equipment',
    band: 'Assistance|Assist|Assisted|Band|Bands|Band assistance|Band colour|Band color',
    sets:
      'Sets done|Sets completed|Actual sets|Sets|Set|Number of sets|No of sets|Total sets|' +
      'Work sets|Working sets|Set count|Set number|Set no|Rounds|Sätze|Satz|Séries|Série',
    reps:
      'Set 1|Reps done|Reps completed|Actual reps|Reps actual|Reps|Rep|Repetitions|Reps per set|' +
      'Number of reps|No of reps|Rep count|Sets x reps|Sets/reps|Reps/time|Reps/hold|' +
      'Wiederholungen|Wdh|Repeticiones|Repetições|Ripetizioni|Herhalingen',
    hold: 'Hold|Hold time|Hold duration|Time held|Seconds|Secs|Sec|Sekunden|Secondes|Segundos',
    time: 'Time|Time of day|Zeit|Uhrzeit|Temps|Tiempo|Tijd',
    duration: 'Duration|Minutes|Dauer|Durée|Duración|Durata',
    weight:
      'Added weight|Extra weight|Additional weight|Weight added|Added load|Extra load|Weight|' +
      'Weights|Weight used|Wt|Load|Added|Extra|kg|kgs|lb|lbs|Zusatzgewicht|Gewicht|Lest|Poids|' +
      'Charge|Lastre|Peso|Carga',
    unit: 'Unit|Units|Weight unit',
    bodyWeight: 'Body weight|BW|Körpergewicht',
    distance: 'Distance|km',
    kind: 'Set type|Kind|Type',
    warmUp: 'Warm-up|Is warm-up',
    status: 'Done|Completed|Status',
    group: 'Superset|Circuit',
    rpe: 'RPE|Effort',
    rir: 'RIR',
    category: 'Category|Muscle group',
    note: 'Notes|Note|Exercise notes|Comments|Comment|Remarks|Notizen|Notiz|Bemerkung|Notas|Notities',
    workoutNote: 'Workout notes|Session notes',
  },
};

/** The first that fits a header reads the file. */
export const LAYOUTS: Layout[] = [
  {
    source: 'Rung',
    marks: ['variation', 'block', 'status'],
    exact: true,
    headings: EXPORT_COLUMNS,
  },
  {
    source: 'Hevy',
    marks: ['kind'],
    numbersSets: true,
    escapesNewlines: true,
    headings: {
      title: 'title',
      start: 'start_time',
      end: 'end_time',
      workoutNote: 'description',
      exercise: 'exercise_title',
      group: 'superset_id',
      note: 'exercise_notes',
      order: 'set_index',
      kind: 'set_type',
      weight: 'weight',
      reps: 'reps',
      distance: 'distance',
      hold: 'duration',
      rpe: 'rpe',
    },
  },
  {
    source: 'Strong',
    marks: ['order'],
    numbersSets: true,
    escapesNewlines: true,
    headings: {
      start: 'Date|Datum',
      title: "Workout Name|Nom de l'entraînement",
      duration: 'Duration|Workout Duration|Dauer|Durée',
      exercise: "Exercise Name|Name der Übung|Nom de l'exercice",
      order: 'Set Order|Reihenfolge festlegen|Ordre de la série',
      weight: 'Weight|kg|lb|lbs|Gewicht|Poids',
      unit: 'Weight Unit',
      reps: 'Reps|Wiederh.',
      distance: 'Distance|km|mi|Entfernung',
      hold: 'Seconds|Sekunden|Secondes',
      note: 'Notes|Notizen',
      workoutNote: "Workout Notes|Workout-Notizen|Notes d'entraînement",
      rpe: 'RPE',
    },
  },
  {
    source: 'FitNotes',
    marks: ['end', 'status'],
    headings: {
      title: 'Name',
      start: 'StartTime',
      end: 'EndTime',
      bodyWeight: 'BodyWeight',
      exercise: 'Exercise',
      equipment: 'Equipment',
      reps: 'Reps',
      weight: 'Weight',
      hold: 'Time',
      distance: 'Distance',
      status: 'Status',
      warmUp: 'IsWarmup',
      rpe: 'RPE',
      rir: 'RIR',
      category: 'Categories',
      note: 'Note',
    },
  },
  {
    source: 'FitNotes',
    marks: ['category', 'distance', 'weight', 'reps', 'hold'],
    headings: {
      start: 'Date',
      exercise: 'Exercise',
      category: 'Category',
      weight: 'Weight',
      unit: 'Weight Unit',
      reps: 'Reps',
      distance: 'Distance',
      hold: 'Time',
      note: 'Comment|Notes',
    },
  },
  SPREADSHEET,
];
