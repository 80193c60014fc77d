import {ArticleFixture} from './ArticleFixture';

test('a formatted program passes', async () => {
  expect(await new ArticleFixture('javascript').formatProgram()).toBe('');
});

test('without write, an unformatted program is only reported', async () => {
  const fixture = new ArticleFixture('javascript');
  fixture.replaceText('count = sorted', 'count=sorted');
  expect(await fixture.formatProgram()).toContain('not formatted');
  expect(fixture.readProgram()).toContain('count=sorted');
});

test.each([
  ['javascript', 'count = ', 'count='],
  ['php', '$count = ', '$count='],
  ['pascal', 'begin\n', 'begin \r\n'],
] as const)(
  'write formats a %s program',
  async (language, oldText, newText) => {
    const fixture = new ArticleFixture(language);
    const formattedSource = fixture.readProgram();
    fixture.replaceText(oldText, newText);
    expect(await fixture.formatProgram({write: true})).toBe('');
    expect(fixture.readProgram()).toBe(formattedSource);
  },
);

test.each([
  ['javascript', 'no-undef', 'const count', 'count'],
  ['php', 'SyntaxError', 'sort($values);', 'sort($values;'],
  ['pascal', '81 columns', 'end.', `end.\n//${'ż'.repeat(79)}`],
  ['pascal', 'holds a tab', '  Read(Count)', '\tRead(Count)'],
  ['pascal', 'lacks "{$mode"', '{$mode objfpc}', ''],
  ['visual-basic', 'lacks "Option Strict On"', 'Option Strict On', ''],
  ['javascript', 'not portable', 'Sync(0', "Sync('/dev/stdin'"],
] as const)('%s: reports %s', async (language, message, oldText, newText) => {
  const fixture = new ArticleFixture(language);
  fixture.replaceText(oldText, newText);
  expect(await fixture.formatProgram()).toContain(message);
});
