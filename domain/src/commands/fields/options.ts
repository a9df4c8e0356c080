import { LIMITS } from '../../limits';
import type { CustomFieldDef, OptionRename } from '../../records';
import { Refusal } from '../../refusal';
import { requiredLine } from '../../text';
import { distinct } from '../guards';
import type { Step, Transaction } from '../transaction';

const MAX_OPTIONS = 500;

const cleanOption = (option: string) => requiredLine(option, 'options', LIMITS.name);

export function cleanOptions(options: readonly string[]): string[] {
  if (options.length > MAX_OPTIONS) throw new Refusal('too_many', { field: 'options', limit: MAX_OPTIONS });
  return distinct(options.map(cleanOption));
}

/** Renames options and the values that hold them. The renames apply together, so two options can swap names. */
export function* withRenames(tx: Transaction, field: CustomFieldDef, renames: OptionRename[]): Step<CustomFieldDef> {
  const newNames = new Map(renames.map(({ from, to }) => [from, cleanOption(to)]));
  if (renames.some(({ from }) => !field.options.includes(from))) {
    throw new Refusal('invalid', { field: 'renameOptions' }, 'renameOptions names an option that the field lacks.');
  }
  const renamed = (option: string) => newNames.get(option) ?? option;

  for (const record of yield* tx.where('fieldValue', 'fieldId', field.id)) {
    if (renamed(record.value) !== record.value) tx.put({ ...record, value: renamed(record.value) });
  }
  const earlier = (field.renamedOptions ?? []).filter(({ from }) => !newNames.has(from));
  const renamedOptions = [
    ...earlier.map(({ from, to }) => ({ from, to: renamed(to) })),
    ...Array.from(newNames, ([from, to]) => ({ from, to })),
  ].slice(-MAX_OPTIONS);
  return { ...field, options: distinct(field.options.map(renamed)), renamedOptions };
}
