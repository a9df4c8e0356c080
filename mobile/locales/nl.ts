import { account } from './nl/account';
import { activity } from './nl/activity';
import { admin } from './nl/admin';
import { agenda } from './nl/agenda';
import { attachments } from './nl/attachments';
import { boards } from './nl/boards';
import { bulk } from './nl/bulk';
import { card } from './nl/card';
import { checklist } from './nl/checklist';
import { collections } from './nl/collections';
import { common } from './nl/common';
import { drawing } from './nl/drawing';
import { fields } from './nl/fields';
import { inbox } from './nl/inbox';
import { quickAdd } from './nl/quickAdd';
import { refusals } from './nl/refusals';
import { search } from './nl/search';
import { settings } from './nl/settings';
import { sync } from './nl/sync';
import { time } from './nl/time';
import { timeline } from './nl/timeline';
import { today } from './nl/today';
import { trash } from './nl/trash';

export const nl = {
  account,
  activity,
  admin,
  agenda,
  attachments,
  boards,
  bulk,
  card,
  checklist,
  collections,
  common,
  drawing,
  fields,
  inbox,
  quickAdd,
  refusals,
  search,
  settings,
  sync,
  time,
  timeline,
  today,
  trash,
};
