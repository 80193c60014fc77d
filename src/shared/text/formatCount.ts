/** The noun after 1, after 2 and after 5. */
export type PluralForms = readonly [one: string, few: string, many: string];

export function formatNumber(value: number): string {
  return value.toLocaleString('pl-PL');
}

// Hermes has no Intl.PluralRules.
function selectPluralForm(
  count: number,
  [one, few, many]: PluralForms,
): string {
  if (count === 1) {
    return one;
  }
  const isTeen = Math.floor(count / 10) % 10 === 1;
  return !isTeen && [2, 3, 4].includes(count % 10) ? few : many;
}

export function formatCount(count: number, forms: PluralForms): string {
  return `${formatNumber(count)} ${selectPluralForm(count, forms)}`;
}
