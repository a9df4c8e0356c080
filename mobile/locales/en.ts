import { account } from './en/account';
import { activity } from './en/activity';
import { admin } from './en/admin';
import { agenda } from './en/agenda';
import { attachments } from './en/attachments';
import { boards } from './en/boards';
import { bulk } from './en/bulk';
import { card } from './en/card';
import { checklist } from './en/checklist';
import { collections } from './en/collections';
import { common } from './en/common';
import { drawing } from './en/drawing';
import { fields } from './en/fields';
import { inbox } from './en/inbox';
import { quickAdd } from './en/quickAdd';
import { refusals } from './en/refusals';
import { search } from './en/search';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { time } from './en/time';
import { timeline } from './en/timeline';
import { today } from './en/today';
import { trash } from './en/trash';

export const en = {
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
