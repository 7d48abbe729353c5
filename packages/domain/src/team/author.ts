import { type Actor, isAdmin } from '@trades/kernel';

export const isAuthorOrAdmin = (actor: Actor, row: { authorId: string }): boolean =>
  isAdmin(actor) || row.authorId === actor.userId;
