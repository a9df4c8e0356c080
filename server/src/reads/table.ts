import { getActivity } from './activity';
import { getCard } from './cards';
import { getChecklist } from './checklist';
import { getCustomFields, getFieldValues } from './customFields';
import { getCollectionSummary } from './collectionSummary';
import { getDay } from './days';
import { search } from './search';
import { getTrash } from './trash';

export const reads = {
  getCard,
  getChecklist,
  getCustomFields,
  getFieldValues,
  getActivity,
  getCollectionSummary,
  getDay,
  search,
  getTrash,
};
