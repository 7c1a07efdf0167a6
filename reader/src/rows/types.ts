/** One character as the recogniser saw it, best reading first. */
export interface Glyph {
  char: string;
  confidence: number;
  runnersUp: { char: string; confidence: number }[];
}

/** A run of print with no wide gap in it: a name, a quantity or an amount. */
export interface Cell {
  text: string;
  /** One for each character of `text`. Absent where the text came from a PDF and is certain. */
  glyphs?: Glyph[];
  /** Its ends, from 0 at the left margin of the print to 1 at the right. */
  left: number;
  right: number;
}

/** One printed row, its cells from left to right. */
export interface Row {
  cells: Cell[];
  /** The distance from the row above and the height of the print, in ordinary rows' terms: 1 is usual. */
  advance: number;
  height: number;
  /** A character may be misread, or its cells could as well belong to a neighbouring row. */
  doubtful?: boolean;
}

/** The print of one photo or PDF, from top to bottom. */
export interface Sheet {
  rows: Row[];
  /** Looks at these cells again, in other ways, and gives the other readings of each. */
  reread?: (cells: Cell[]) => Promise<Cell[][]>;
}
