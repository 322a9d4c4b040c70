/** A rectangle in pixels of the upright image, with the origin at the top left. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecognizedLine {
  text: string;
  /** Absent for pasted text, and when the recogniser reports none. */
  frame?: Frame;
}

/** `width` and `height` are those of the upright image, in the same pixels as the frames. */
export interface RecognizedPage {
  width: number;
  height: number;
  lines: RecognizedLine[];
}
