/** A recogniser result with one line of `texts` under another. */
export function buildRecognitionResult(...texts) {
  const lines = texts.map((text, index) => ({
    text,
    frame: { left: 40, top: 40 + 160 * index, width: 300, height: 40 },
  }));
  return { status: 'recognized', page: { width: 1000, height: 1400, lines } };
}
