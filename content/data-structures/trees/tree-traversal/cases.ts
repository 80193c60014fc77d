import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(81);

/**
 * An address is the path from the root: `a` is a left turn and `c` a right one.
 * Each traversal is then a sort of the addresses, which is the reference.
 */
function createCase(name: string, addresses: string[]): TestCase {
  const indexes = new Map(addresses.map((address, index) => [address, index]));
  const height = Math.max(...addresses.map(address => address.length));
  const sortLabels = (getSortKey: (address: string) => string) =>
    addresses
      .map((address, index) => ({sortKey: getSortKey(address), index}))
      .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
      .map(({index}) => `v${index}`);
  return {
    name,
    input: formatLines([
      addresses.length,
      ...addresses.map((address, index) => [
        `v${index}`,
        indexes.get(`${address}a`) ?? -1,
        indexes.get(`${address}c`) ?? -1,
      ]),
    ]),
    expected: formatLines([
      sortLabels(address => address),
      sortLabels(address => `${address}b`),
      sortLabels(address => `${address}d`),
      sortLabels(address => address.padStart(height)),
      height,
    ]),
  };
}

function createRandomAddresses(nodeCount: number): string[] {
  const addresses = new Set(['']);
  while (addresses.size < nodeCount) {
    let address = '';
    while (addresses.has(address)) {
      address += random.pick(['a', 'c']);
    }
    addresses.add(address);
  }
  return ['', ...random.shuffle([...addresses].slice(1))];
}

const turns = random.string(1999, 'ac');

export default defineCases({
  input:
    'Liczba węzłów $n$, a potem po jednym wierszu dla węzłów o numerach od 0 do $n - 1$: etykieta (do 20 znaków, bez spacji), numer lewego i numer prawego dziecka. Brak dziecka zapisujemy jako `-1`. Korzeniem jest węzeł 0. Ze względu na rekurencję drzewo może mieć najwyżej 2000 poziomów.',
  output:
    'Cztery wiersze z etykietami: w kolejności preorder, inorder, postorder i poziomami. W piątym wierszu wysokość drzewa liczona w krawędziach.',
  cases: [
    {
      name: 'worked example',
      input: '7\nA 1 2\nB 3 4\nC -1 5\nD -1 -1\nE 6 -1\nF -1 -1\nG -1 -1\n',
      expected:
        'A B D E G C F\nD B G E A C F\nD G E B F C A\nA B C D E F G\n3\n',
    },
    {name: 'empty tree', input: '0\n', expected: '\n\n\n\n-1\n'},
    {
      name: 'single node',
      input: '1\n-12 -1 -1\n',
      expected: '-12\n-12\n-12\n-12\n0\n',
    },
    {
      name: 'repeated labels',
      input: '5\n+ 3 1\n+ 4 2\n1 -1 -1\n2 -1 -1\n2 -1 -1\n',
      expected: '+ 2 + 2 1\n2 + 2 + 1\n2 2 1 + +\n+ 2 + 2 1\n2\n',
    },
    createCase('small random tree', createRandomAddresses(25)),
    createCase(
      'path of 2,000 nodes',
      random.array(2000, depth => turns.slice(0, depth)),
    ),
    createCase('large random tree', createRandomAddresses(10_000)),
  ],
});
