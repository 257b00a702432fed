/** What the markup says that a cell is. */
export type CellRole = 'name' | 'price' | 'description' | 'section';

/** A run of text in one style. A web page and a pasted text both become a list of cells. */
export interface TextCell {
  text: string;
  /** Equal for cells that look alike. */
  style: string;
  /**
   * The depth, in the document's tree, of the smallest node that holds both this cell and the
   * previous one. The higher it is, the closer the two belong together.
   */
  sharedDepth: number;
  lineIndex: number;
  emphasis: 'heading' | 'bold' | null;
  role: CellRole | null;
  /** In a table, the text at the top of the cell's column. */
  columnHeading?: string;
}
