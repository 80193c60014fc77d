import {createRandom} from '@cases';

export type Pattern =
  'random' | 'sorted' | 'nearlySorted' | 'reversed' | 'bitonic' | 'equal';

const SHUFFLED_BLOCK_SIZE = 5;

export function createInput(
  pattern: Pattern,
  size: number,
  seed = 1,
): number[] {
  const random = createRandom(seed);
  const ascending = Array.from({length: size}, (_, index) => index);
  switch (pattern) {
    case 'random':
      return random.shuffle(ascending);
    case 'sorted':
      return ascending;
    case 'nearlySorted':
      return ascending
        .filter(index => index % SHUFFLED_BLOCK_SIZE === 0)
        .flatMap(start =>
          random.shuffle(ascending.slice(start, start + SHUFFLED_BLOCK_SIZE)),
        );
    case 'reversed':
      return ascending.reverse();
    case 'bitonic':
      return [
        ...ascending.filter(value => value % 2 === 0),
        ...ascending.filter(value => value % 2 === 1).reverse(),
      ];
    case 'equal':
      return new Array<number>(size).fill(0);
  }
}
