import { getCard } from './cards';
import { getDay } from './days';

export const reads = {
  getCard,
  getDay,
};
