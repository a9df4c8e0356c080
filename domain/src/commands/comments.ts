import { LIMITS } from '../limits';
import { assigneesOf } from '../placement';
import type { Card, Comment, NoticeType } from '../records';
import { Refusal } from '../refusal';
import { requiredText } from '../text';
import { command } from './define';
import { distinct, newId, userHasAccess, visible } from './guards';
import { notify } from './notices';
import { partOf, type Step, type Transaction } from './transaction';

/** Someone may lose access while a comment waits in a queue: that drops the mention, and keeps the comment. */
function* mentionable(tx: Transaction, card: Card, userIds: string[]): Step<string[]> {
  const allowed: string[] = [];
  for (const userId of distinct(userIds)) {
    if (yield* userHasAccess(tx, userId, card.boardId)) allowed.push(userId);
  }
  return allowed;
}

function* repliedTo(tx: Transaction, card: Card, id: string): Step<Comment> {
  const original = yield* visible(tx, 'comment', id, 'replyToId');
  if (original.cardId === card.id) return original;
  throw new Refusal('invalid', { field: 'replyToId' }, 'replyToId must be a comment on the same card.');
}

/** Each person hears once, for the most personal reason that applies. */
function* announce(tx: Transaction, card: Card, comment: Comment, original: Comment | undefined): Step<void> {
  const reasons = new Map<string, NoticeType>(assigneesOf(card).map((userId) => [userId, 'commented']));
  if (original) reasons.set(original.authorId, 'replied');
  for (const userId of comment.mentions) reasons.set(userId, 'mentioned');
  for (const [userId, type] of reasons) yield* notify(tx, card, userId, { type, entryId: comment.id });
}

export const addComment = command({
  route: 'POST /cards/:cardId/comments',
  summary: 'Comment on a card, also one that is locked or in the trash. Mentions of people without access are dropped.',
  creates: true,
  input: (s) =>
    s.object({
      id: s.id.optional(),
      cardId: s.id,
      body: s.string(),
      mentions: s.ids.optional(),
      replyToId: s.id.nullish(),
    }),
  *run(tx, { id, cardId, body, mentions = [], replyToId }): Step<Comment> {
    const card = yield* visible(tx, 'card', cardId);
    const original = replyToId ? yield* repliedTo(tx, card, replyToId) : undefined;
    const comment = tx.create<Comment>({
      kind: 'comment',
      ...partOf(card, yield* newId(tx, 'comment', id)),
      authorId: tx.actor.id,
      body: requiredText(body, 'body', LIMITS.comment),
      mentions: yield* mentionable(tx, card, mentions),
      replyToId: original?.id ?? null,
      thumbsUpIds: [],
      createdAt: tx.at,
      arrivedAt: tx.context.now,
      editedAt: null,
      deletedAt: null,
    });
    yield* announce(tx, card, comment, original);
    return comment;
  },
});

export const editComment = command({
  route: 'PATCH /comments/:id',
  summary: 'Edit my comment. The later edit wins, and only people who are newly mentioned are told.',
  input: (s) =>
    s.object({
      id: s.id,
      changes: s.object({ body: s.string(), mentions: s.ids }).partial(),
      updatedAt: s.edit.updatedAt,
    }),
  *run(tx, { id, changes }): Step<Comment> {
    const comment = yield* visible(tx, 'comment', id);
    if (comment.authorId !== tx.actor.id) throw new Refusal('not_yours');
    if (comment.deletedAt) throw new Refusal('not_found', { field: 'comment' });
    const card = yield* visible(tx, 'card', comment.cardId);
    const body = requiredText(changes.body ?? comment.body, 'body', LIMITS.comment);
    const mentions = changes.mentions ? yield* mentionable(tx, card, changes.mentions) : comment.mentions;
    const added = mentions.filter((userId) => !comment.mentions.includes(userId));

    const isSame = body === comment.body && added.length === 0 && mentions.length === comment.mentions.length;
    if (isSame || (comment.editedAt && comment.editedAt > tx.at)) return comment;
    for (const userId of added) yield* notify(tx, card, userId, { type: 'mentioned', entryId: id });
    return tx.put({ ...comment, body, mentions, editedAt: tx.at });
  },
});

export const deleteComment = command({
  route: 'DELETE /comments/:id',
  summary: "Delete my comment, or as an admin anyone's. Its text goes, and a marker keeps its place in the thread.",
  input: (s) => s.object({ id: s.id }),
  *run(tx, { id }): Step<Comment> {
    const comment = yield* visible(tx, 'comment', id);
    if (comment.authorId !== tx.actor.id && !tx.actor.isAdmin) throw new Refusal('not_yours');
    if (comment.deletedAt) return comment;
    for (const notice of yield* tx.where('notice', 'cardId', comment.cardId)) {
      if (notice.entryId === id) tx.remove(notice);
    }
    return tx.put({ ...comment, body: '', mentions: [], thumbsUpIds: [], deletedAt: tx.at });
  },
});
