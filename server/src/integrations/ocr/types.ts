/** One byte per pixel, row by row. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Pixel bounds; `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface WordBox {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  /** One per character of `text`, on a narrower scale: a clear character scores 97 or more. */
  characterConfidences: number[];
  left: number;
  right: number;
  /** The y coordinate of the baseline at the word's horizontal center. */
  baseline: number;
  /** The height of capital letters, in pixels. */
  height: number;
  /** The mean width of the letters' strokes, in pixels. Tells bold from regular type. */
  strokeWidth: number;
  /** The number of separate shapes seen. More shapes than characters means that one was skipped. */
  glyphCount: number;
  /** What the other attempts gave, where a doubtful word was read more than once. */
  otherReadings: string[];
}

/** Words that follow each other on one baseline, with no wide gap or dot leader between them. */
export interface TextLine {
  words: WordBox[];
}

/** Maps a straightened page to its photo: `nodes[row][column]` is where the page's point `(column, row) * cellSize` lies. */
export interface Mesh {
  nodes: Point[][];
  cellSize: number;
}

export interface RecognizedPage {
  /** In the coordinates of the straightened page. */
  lines: TextLine[];
  mesh: Mesh;
}

export interface RecognitionTask {
  image: GreyImage;
  /** ISO 3166-1 alpha-2. Selects the language model. */
  countryCode: string;
}
