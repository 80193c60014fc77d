export interface HornerStep {
  coefficient: number;
  /** The previous value times x; null for the leading coefficient. */
  product: number | null;
  value: number;
}

/** `coefficients` starts at the highest power. */
export function* horner(
  coefficients: number[],
  x: number,
): Generator<HornerStep> {
  let value = coefficients[0];
  yield {coefficient: value, product: null, value};
  for (const coefficient of coefficients.slice(1)) {
    const product = value * x;
    value = product + coefficient;
    yield {coefficient, product, value};
  }
}
