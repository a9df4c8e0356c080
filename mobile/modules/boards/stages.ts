import type { Stage } from '@cards/domain/records';
import type { Reader } from '@cards/domain/store';

const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;

export const boardsInOrder = (reader: Reader) => [...reader.all('board')].sort(byOrder);

export const stagesOf = (reader: Reader, boardId: string): Stage[] =>
  [...reader.where('stage', 'boardId', boardId)].sort(byOrder);

/** Every stage that a card can be made in, named with its board. */
export const stageChoices = (reader: Reader) =>
  boardsInOrder(reader).flatMap((board) =>
    stagesOf(reader, board.id).map(({ id, name }) => ({ value: id, label: `${board.name} · ${name}` })),
  );
