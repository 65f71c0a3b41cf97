import type { Programme } from '../domain/coaching/programme';
import entries from './programmes.json';

/** TypeScript widens JSON's strings, so the tests check the shape that is asserted here. */
export const programmes = entries as Programme[];
