// The sizes that phone and server agree on. Lengths of text are counted by textLength().

export const LIMITS = Object.freeze({
  bodyBytes: 4 * 1024 * 1024,
  changesPerRequest: 1000,
  dataBytes: 256 * 1024,
  depth: 16,
  idLength: 200,
  textLength: 2000,
  titleLength: 80,
  noteLength: 500,
  skills: 200,
  weight: 1000,
  weightDecimals: 4,
});
