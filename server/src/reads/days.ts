import { cardsOnDay, dayOrderId } from '@cards/domain/day';
import { RecordStore } from '@cards/domain/store';
import { fetchRecords, getRecord } from '../storage/records';
import { read, wholeList } from './define';

export const getDay = read({
  route: 'GET /days/:date',
  summary: 'The cards on my day, in my order.',
  input: (s) => s.object({ date: s.date }),
  async answer(snapshot, { date }) {
    const { db, user } = snapshot;
    const mine = await snapshot.onMyBoards();
    const picks = mine('planEntry').where('date', '=', date).where('userId', '=', user.id);
    const order = await getRecord(db, user.workspaceId, 'dayOrder', dayOrderId(user.id, date));

    const candidates = new RecordStore();
    candidates.apply(order ? [order] : []);
    candidates.apply(await fetchRecords(picks));
    candidates.apply(await fetchRecords(mine('card').where('id', 'in', picks.clearSelect().select('cardId'))));
    candidates.apply(await fetchRecords(mine('card').where('lastDay', '>=', date).where('firstDay', '<=', date)));
    return wholeList(cardsOnDay(candidates, user.id, date));
  },
});
