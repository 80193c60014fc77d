/** A finished call that summed the half-open range [left, right). */
export interface SumCall {
  left: number;
  right: number;
  result: number;
  subcalls: SumCall[];
}

export const EXAMPLE_VALUES = [12, 7, 25, 6, 10];

export function sumPrefix(values: number[], count: number): SumCall {
  if (count === 0) {
    return {left: 0, right: 0, result: 0, subcalls: []};
  }
  const subcall = sumPrefix(values, count - 1);
  const result = subcall.result + values[count - 1];
  return {left: 0, right: count, result, subcalls: [subcall]};
}

export function sumRange(
  values: number[],
  left: number,
  right: number,
): SumCall {
  if (left === right) {
    return {left, right, result: 0, subcalls: []};
  }
  if (right - left === 1) {
    return {left, right, result: values[left], subcalls: []};
  }
  const middle = Math.floor((left + right) / 2);
  const leftHalf = sumRange(values, left, middle);
  const rightHalf = sumRange(values, middle, right);
  const result = leftHalf.result + rightHalf.result;
  return {left, right, result, subcalls: [leftHalf, rightHalf]};
}
