import {cloneDeep} from '../model/cloneDeep';

// The built-ins that tsconfig's `lib` lets authors use and Safari 15.0 lacks.

type Predicate = (item: unknown, index: number, array: unknown[]) => unknown;

function defineMissingMethods(target: object, methods: object): void {
  for (const [name, value] of Object.entries(methods)) {
    if (!(name in target)) {
      Object.defineProperty(target, name, {
        value,
        writable: true,
        configurable: true,
      });
    }
  }
}

function getItemAt(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

defineMissingMethods(Array.prototype, {
  at: getItemAt,
  findLastIndex(this: unknown[], predicate: Predicate): number {
    let index = this.length - 1;
    while (index >= 0 && !predicate(this[index], index, this)) {
      index--;
    }
    return index;
  },
  findLast(this: unknown[], predicate: Predicate): unknown {
    return this[this.findLastIndex(predicate)];
  },
  toReversed(this: unknown[]): unknown[] {
    return [...this].reverse();
  },
  toSorted(this: unknown[], compare?: () => number): unknown[] {
    return [...this].sort(compare);
  },
  toSpliced(this: unknown[], ...parameters: [number, number]): unknown[] {
    const copy = [...this];
    copy.splice(...parameters);
    return copy;
  },
  with(this: unknown[], index: number, value: unknown): unknown[] {
    return this.toSpliced(index, 1, value);
  },
});
defineMissingMethods(String.prototype, {at: getItemAt});
defineMissingMethods(Object, {
  hasOwn: (target: object, key: PropertyKey) =>
    Object.prototype.hasOwnProperty.call(target, key),
});
defineMissingMethods(window, {
  structuredClone: (value: unknown) => cloneDeep(value),
});
