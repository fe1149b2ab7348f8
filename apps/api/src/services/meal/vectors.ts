export function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
}

/** The checkpoint's own `logit_scale` and `logit_bias`. */
export const LOGIT_SCALE = 117.33;
export const LOGIT_BIAS = -12.93;

/** The log-odds that a text describes a picture, from their unit vectors. */
export function logit(picture: Float32Array, text: Float32Array): number {
  return LOGIT_SCALE * dot(picture, text) + LOGIT_BIAS;
}

export function toUnit(vector: Float32Array): Float32Array {
  const length = Math.sqrt(dot(vector, vector));
  return vector.map((value) => value / length);
}

/** A byte for each value of a unit vector. Square roots keep the small values, which are nearly all of them, exact. */
export function packVector(vector: Float32Array): string {
  const bytes = Int8Array.from(
    toUnit(vector),
    (value) => Math.sign(value) * Math.round(127 * Math.sqrt(Math.abs(value))),
  );
  return Buffer.from(bytes.buffer).toString('base64');
}

export function unpackVector(packed: string): Float32Array {
  const vector = new Float32Array(new Int8Array(Buffer.from(packed, 'base64')));
  for (let index = 0; index < vector.length; index++) vector[index] *= Math.abs(vector[index]) / 127 ** 2;
  return vector;
}
