export function similarity(a, b) {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
}

export function unit(vector) {
  const length = Math.sqrt(similarity(vector, vector));
  return vector.map((value) => value / length);
}

export const blend = (vectors) =>
  unit(vectors[0].map((_, index) => vectors.reduce((sum, vector) => sum + vector[index], 0)));
