import {LANGUAGE_IDS, type LanguageId} from '@core/content/languages';
import {ArticleFixture} from '../tools/verifier/ArticleFixture';

interface Fault {
  language: LanguageId;
  name: string;
  edit: [oldText: string, newText: string];
  expected: string | RegExp;
}

const INVARIANT_CULTURE =
  'CultureInfo.CurrentCulture = CultureInfo.InvariantCulture';
const DECIMAL_COMMA = /\(Polish culture\).*actual "środek 1,5"/;

const FAULTS: Fault[] = [
  {
    language: 'c',
    name: 'a warning',
    edit: ['return 0;', 'int unused;'],
    expected: 'unused-variable',
  },
  {
    language: 'c',
    name: 'a buffer overflow',
    edit: ['values[count / 2]', 'values[count]'],
    expected: 'heap-buffer-overflow',
  },
  {
    language: 'c',
    name: 'a leak',
    edit: ['free(values);', 'values = NULL;'],
    expected: 'LeakSanitizer',
  },
  {
    language: 'c',
    name: 'a signed overflow',
    edit: ['return 0;', 'count += 2147483647;'],
    expected: 'signed integer overflow',
  },
  {
    language: 'cpp',
    name: 'a warning',
    edit: ['int count = 0;', 'int count = 0, unused;'],
    expected: 'unused-variable',
  },
  {
    language: 'cpp',
    name: 'a missing include',
    edit: ['#include <algorithm>', ''],
    expected: /sort.* is not a member/,
  },
  {
    language: 'cpp',
    name: 'an index out of range',
    edit: ['values[count / 2]', 'values[count]'],
    expected: '__n < this->size()',
  },
  {
    language: 'cpp',
    name: 'a signed overflow',
    edit: ['std::cin >> count;', 'std::cin >> count; count += 2147483647;'],
    expected: 'signed integer overflow',
  },
  {
    language: 'csharp',
    name: 'a missing using',
    edit: ['using System.Linq;', ''],
    expected: 'CS1061',
  },
  {
    language: 'csharp',
    name: 'a nullable warning',
    edit: ['In.ReadToEnd()', 'ReadLine()'],
    expected: 'CS8602',
  },
  {
    language: 'csharp',
    name: 'an annotation without #nullable',
    edit: ['var tokens', 'string? line = Console.ReadLine(); var tokens'],
    expected: 'CS8632',
  },
  {
    language: 'csharp',
    name: 'a decimal comma',
    edit: [INVARIANT_CULTURE, ''],
    expected: DECIMAL_COMMA,
  },
  {
    language: 'java',
    name: 'a warning',
    edit: ['Arrays.sort(values);', 'java.util.List list;'],
    expected: 'rawtypes',
  },
  {
    language: 'java',
    name: 'a decimal comma',
    edit: ['Locale.ROOT, ', ''],
    expected: DECIMAL_COMMA,
  },
  {
    language: 'java',
    name: 'an exception in a later case',
    edit: ['values[count / 2]', 'values[1]'],
    expected: /"1 random values".*\n.*ArrayIndexOutOfBounds/,
  },
  {
    language: 'python',
    name: 'a warning',
    edit: ['import sys', 'import sys\nPATTERN = "\\d"'],
    expected: 'invalid escape sequence',
  },
  {
    language: 'php',
    name: 'a deprecation',
    edit: ['intdiv($count - 1, 2)', '($count - 1) / 2'],
    expected: 'Implicit conversion',
  },
  {
    language: 'pascal',
    name: 'a warning',
    edit: ['Read(Count);', ''],
    expected: 'does not seem to be initialized',
  },
  {
    language: 'pascal',
    name: 'an index out of range',
    edit: ['to Count - 1', 'to Count'],
    expected: 'Runtime error 201',
  },
  {
    language: 'pascal',
    name: 'an overflow',
    edit: ['Sum / 2', '(High(Int64) + Sum) / 2'],
    expected: 'Runtime error 215',
  },
  {
    language: 'visual-basic',
    name: 'a warning',
    edit: ['Array.Sort(values)', 'Dim unused As Integer'],
    expected: 'BC42024',
  },
  {
    language: 'visual-basic',
    name: 'a decimal comma',
    edit: [INVARIANT_CULTURE, ''],
    expected: DECIMAL_COMMA,
  },
  {
    language: 'ruby',
    name: 'a warning',
    edit: ['sorted = ', 'unused = sorted = '],
    expected: 'unused variable',
  },
];

test.each(LANGUAGE_IDS)('%s: a correct program passes', async language => {
  expect(await new ArticleFixture(language).verifyProgram()).toBe('');
});

test.each(FAULTS)(
  '$language: $name fails',
  async ({language, edit, expected}) => {
    const fixture = new ArticleFixture(language);
    fixture.replaceText(...edit);
    expect(await fixture.verifyProgram()).toMatch(expected);
  },
);

test.each([
  ['java', 'findMedian(values));', 'findMedian(values)); System.exit(0);'],
  [
    'csharp',
    'Console.In',
    'new System.IO.StreamReader(Console.OpenStandardInput())',
  ],
] as const)(
  '%s: a correct program that the host cannot run passes',
  async (language, oldText, newText) => {
    const fixture = new ArticleFixture(language);
    fixture.replaceText(oldText, newText);
    expect(await fixture.verifyProgram()).toBe('');
  },
);
