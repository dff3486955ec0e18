import { BOOK_CODES, type BookCode } from './books';

export interface BookMove {
  name: 'first' | 'up' | 'down' | 'last';
  targetIndex: number;
}

/** The moves that change the position of the book at `index`. */
export function listBookMoves(index: number): BookMove[] {
  const lastIndex = BOOK_CODES.length - 1;
  const moves: BookMove[] = [
    { name: 'first', targetIndex: 0 },
    { name: 'up', targetIndex: Math.max(index - 1, 0) },
    { name: 'down', targetIndex: Math.min(index + 1, lastIndex) },
    { name: 'last', targetIndex: lastIndex },
  ];
  return moves.filter((move) => move.targetIndex !== index);
}

/** `bookOrder` with `bookCode` at `targetIndex`. */
export function moveBook(
  bookOrder: readonly BookCode[],
  bookCode: BookCode,
  targetIndex: number
): BookCode[] {
  const otherCodes = bookOrder.filter((code) => code !== bookCode);
  return [...otherCodes.slice(0, targetIndex), bookCode, ...otherCodes.slice(targetIndex)];
}
