// A cursor is a class's epoch and a position in it. Epochs are random, so one class's cursor fits no other.

export const cursorAt = ({ epoch }, position) => `${epoch}.${position}`;

/** Fits no class, so that the pull after it is a reset too. */
export const RESET_AGAIN = 'reset';

/** Where a pull starts in a class whose newest position is `head.position`. */
export function readCursor(cursor, head) {
  if (cursor == null) return { since: 0, reset: false };
  const [, epoch, position] = (typeof cursor === 'string' && /^(\w+)\.(\d+)$/.exec(cursor)) || [];
  const fits = epoch === head.epoch && Number(position) <= head.position;
  return fits ? { since: Number(position), reset: false } : { since: 0, reset: true };
}
