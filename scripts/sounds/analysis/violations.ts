// Each check returns no message or one. The comparisons are written so that NaN is a violation.

export function checkMax(name: string, actual: number, max: number): string[] {
  return actual <= max ? [] : [`${name} is ${actual.toFixed(2)}, expected at most ${max}`];
}

export function checkMin(name: string, actual: number, min: number): string[] {
  return actual >= min ? [] : [`${name} is ${actual.toFixed(2)}, expected at least ${min}`];
}

export function checkEqual<Value>(name: string, actual: Value, expected: Value): string[] {
  return actual === expected ? [] : [`${name} is ${actual}, expected ${expected}`];
}
