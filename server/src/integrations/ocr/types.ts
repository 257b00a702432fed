/** One byte per pixel, row by row. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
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
}

/** Words that follow each other on one baseline, with no wide gap or dot leader between them. */
export interface TextLine {
  words: WordBox[];
  /** The baseline's rise in y per pixel of x. */
  slope: number;
}

export interface RecognitionTask {
  image: GreyImage;
  /** ISO 3166-1 alpha-2. Selects the language model. */
  countryCode: string;
}
