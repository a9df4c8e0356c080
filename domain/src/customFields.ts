import { stableId } from './ids';

/** One record for each card and field, so that two phones that fill it in merge. */
export const fieldValueId = (cardId: string, fieldId: string): string => stableId('fieldValue', cardId, fieldId);
