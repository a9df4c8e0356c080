import { z } from 'zod';
import { isCalendarDate } from '../calendar';
import { LIMITS } from '../limits';

const id = z.guid().toLowerCase();
const instant = z.iso
  .datetime({ offset: true })
  .regex(/^(19|2\d)\d\d/, 'Expected a year from 1900 to 2999')
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()));

/**
 * The schema kit that each command's `input` is given. Only the server imports this file for more than its type,
 * which keeps zod out of the app: there the compiler checks shapes. Rules on values belong in `run`, where both apply.
 */
export const shapes = {
  ...z,
  id,
  ids: z.array(id).max(LIMITS.ids),
  date: z.string().refine(isCalendarDate, 'Expected a real date such as 2027-03-10').meta({ format: 'date' }),
  instant,
  /** What an edit has beside its changes: when it was made, and each field's writer as its user saw it. */
  edit: { updatedAt: instant.optional(), base: z.record(z.string(), z.string()).optional() },
};

export type Shapes = typeof shapes;
export type Infer<Input extends (s: Shapes) => z.ZodType> = z.output<ReturnType<Input>>;
