import { z } from 'zod';
import type { Range } from '../../limits';

type Shape<Value> = { [Key in keyof Required<Value>]: z.ZodType<Value[Key]> };

/** Needs a schema for every field, optional ones too, so that a new field cannot be left behind. */
export function shapeOf<Value>(shape: Shape<Value>): z.ZodType<Value> {
  return z.object(shape) as unknown as z.ZodType<Value>;
}

export const within = ({ min, max }: Range): z.ZodNumber => z.number().min(min).max(max);
export const wholeWithin = (range: Range): z.ZodNumber => within(range).int();

/** Ids are keys of plain objects too, so none may be a name that every object has. */
export const id = z
  .string()
  .refine((text) => /^[\w./:-]{1,120}$/.test(text) && !(text in Object.prototype));
export const importKey = z.string().regex(/^[!-~]{1,160}$/);
export const text = z.string().max(100_000);
/** Well inside the years that have four digits. */
export const instant = wholeWithin({ min: -3e13, max: 1e14 });
export const day = z.iso.date();
export const amount = within({ min: 0, max: 1e6 });
