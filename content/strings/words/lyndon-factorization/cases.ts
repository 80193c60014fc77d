import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Repeatedly removes the smallest suffix, which is the last Lyndon factor. */
function factorizeBySuffixes(text: string): string[] {
  if (text === '') {
    return [];
  }
  const [smallest] = Array.from(text, (_, start) => text.slice(start)).sort();
  return [...factorizeBySuffixes(text.slice(0, -smallest.length)), smallest];
}

function createCase(name: string, text: string): TestCase {
  const [minimalRotation = ''] = Array.from(
    text,
    (_, start) => text.slice(start) + text.slice(0, start),
  ).sort();
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([factorizeBySuffixes(text), minimalRotation]),
  };
}

const longRun = 'a'.repeat(25000);

export default defineCases({
  input:
    'Jeden wiersz, być może pusty, a w nim do $100\\,000$ małych liter od `a` do `z`.',
  output:
    'W pierwszym wierszu czynniki rozkładu Lyndona oddzielone spacjami, w drugim minimalna rotacja napisu.',
  cases: [
    createCase('worked example', 'barbara'),
    createCase('empty text', ''),
    createCase('one letter', 'a'),
    createCase('repeated letter', 'aaaa'),
    createCase('rotation that starts before the last factor', 'abaa'),
    createCase('periodic text', 'baabbaabbaab'),
    createCase('random text', random.string(600, 'abz')),
    {
      name: 'long runs of one letter',
      input: formatLines([`${longRun}b${longRun}`]),
      expected: formatLines([
        [`${longRun}b`, ...longRun],
        `${longRun}${longRun}b`,
      ]),
    },
  ],
});
