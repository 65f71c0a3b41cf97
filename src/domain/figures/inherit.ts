import type { Figure, FigureSource, Pose } from './format';

const isRecord = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Lays one pose, or one limb, over another. */
export function overlay<T extends object>(under: T, over: T | null | undefined): T {
  const result = { ...under } as Record<string, unknown>;
  // These two set the same joint, so the later one replaces the other.
  if (over && 'raise' in over) delete result.aim;
  for (const [key, value] of Object.entries<unknown>(over ?? {})) {
    const old = result[key];
    result[key] = isRecord(old) && isRecord(value) ? overlay(old, value) : value;
  }
  return result as T;
}

export function completeFigure(source: FigureSource, parent?: Figure): Figure {
  const written: FigureSource['poses'] = source.poses ?? parent?.poses.map(() => ({}));
  if (!written) throw new Error('A figure needs poses, or an existing figure to extend.');
  const poses = written.map(({ from, ...pose }, index) =>
    overlay<Pose>(overlay(parent?.poses[from ?? index] ?? {}, source.base), pose),
  );
  const inheritedStill = parent?.poses.length === poses.length ? parent.still : undefined;
  return {
    view: source.view ?? parent?.view ?? 'side',
    tempo: source.tempo ?? parent?.tempo ?? 'reps',
    still: source.still ?? inheritedStill ?? poses.length - 1,
    apparatus: [...(source.apparatus ?? parent?.apparatus ?? []), ...(source.add ?? [])],
    poses,
    closeUp: source.closeUp,
  };
}
