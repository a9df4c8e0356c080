import { getActivity } from './activity';
import { getCard } from './cards';
import { getCollectionSummary } from './collectionSummary';
import { getDay } from './days';

export const reads = {
  getCard,
  getActivity,
  getCollectionSummary,
  getDay,
};
