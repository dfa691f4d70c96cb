import { sumOf } from '@/domain/collections';

import type { Block } from './boxes';

/** A part of a printout that is never split between pages. */
export interface Piece extends Block {
  /** Stands above the first piece on each page that has it: a table's header. */
  heading?: Block;
  /** Stands above the piece if it starts a page, to say whose serial numbers go on there. */
  resumption?: Block;
  /** Stays on the page of the next piece, so that signatures never stand apart from all that they sign for. */
  keepWithNext?: boolean;
}

function withHeadings(pieces: readonly Piece[], before: Piece | undefined): Block[] {
  const blocks: Block[] = [];
  let heading = before?.heading;
  for (const piece of pieces) {
    if (piece.heading && piece.heading !== heading) blocks.push(piece.heading);
    if (piece.resumption && !before && piece === pieces[0]) blocks.push(piece.resumption);
    blocks.push(piece);
    heading = piece.heading;
  }
  return blocks;
}

export function heightOf(pieces: readonly Piece[], before?: Piece): number {
  return sumOf(withHeadings(pieces, before), (block) => block.height);
}

/** Groups the pieces that must stay on one page. A group too tall for any page is split back into single pieces. */
function runsOf(pieces: readonly Piece[], room: number): Piece[][] {
  const runs: Piece[][] = [];
  for (const [index, piece] of pieces.entries()) {
    if (pieces[index - 1]?.keepWithNext) runs.at(-1)!.push(piece);
    else runs.push([piece]);
  }
  return runs.flatMap((run) => (heightOf(run) > room ? run.map((piece) => [piece]) : [run]));
}

/** Deals the pieces onto pages, in order. Every paper and every kind of printout goes through here. */
export function paginate(pieces: readonly Piece[], room: { first: number; later: number }): Block[][] {
  const pages: Piece[][] = [[]];
  let free = room.first;
  for (const run of runsOf(pieces, room.later)) {
    if (pages.at(-1)!.length > 0 && heightOf(run, pages.at(-1)!.at(-1)) > free) {
      pages.push([]);
      free = room.later;
    }
    const page = pages.at(-1)!;
    free -= heightOf(run, page.at(-1));
    page.push(...run);
  }
  return pages.map((page) => withHeadings(page, undefined));
}
