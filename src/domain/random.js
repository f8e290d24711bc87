// `random` is a function that returns a number in [0, 1), like Math.random.

/** Returns a number in [min, max). */
export function sampleNumber(random, min, max) {
  return min + random() * (max - min);
}

/** Returns an integer in [min, max]. */
export function sampleInteger(random, min, max) {
  return min + Math.floor(random() * (max - min + 1));
}
