import {limitEdit} from '@core/text/textLength';

test.each([
  {
    name: 'accepts text at the limit',
    previous: '',
    next: 'abcde',
    expected: 'abcde',
  },
  {
    name: 'cuts one character over the limit',
    previous: '',
    next: 'abcdef',
    expected: 'abcde',
  },
  {
    name: 'counts an emoji as one character',
    previous: '',
    next: 'abcd😀',
    expected: 'abcd😀',
  },
  {
    name: 'drops an emoji past the limit whole',
    previous: '',
    next: 'abcde😀',
    expected: 'abcde',
  },
  {name: 'never splits a flag', previous: '', next: 'abcd🇵🇱', expected: 'abcd'},
  {
    name: 'never splits a decomposed letter',
    previous: '',
    next: 'abcda\u0328',
    expected: 'abcd',
  },
  {
    name: 'refuses typing in the middle of full text',
    previous: 'abcde',
    next: 'abXcde',
    expected: 'abcde',
  },
  {
    name: 'cuts a paste in the middle, not the end',
    previous: 'abc',
    next: 'aWXYZbc',
    expected: 'aWXbc',
  },
])('limitEdit $name', ({previous, next, expected}) => {
  expect(limitEdit(previous, next, 5)).toBe(expected);
});
