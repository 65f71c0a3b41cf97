export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];
