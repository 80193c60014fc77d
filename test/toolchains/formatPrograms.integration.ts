import {ArticleFixture} from '../tools/verifier/ArticleFixture';

test.each(['c', 'cpp', 'csharp', 'java', 'python', 'ruby'] as const)(
  'write formats a %s program',
  async language => {
    const fixture = new ArticleFixture(language);
    const formattedSource = fixture.readProgram();
    fixture.replaceText(' = ', '=');
    expect(await fixture.formatProgram({write: true})).toBe('');
    expect(fixture.readProgram()).toBe(formattedSource);
  },
);

test.each([
  ['python', 'ANN001', 'values: list[int]', 'values'],
  ['python', 'F401', 'import sys', 'import os\nimport sys'],
  ['python', 'invalid-syntax', 'sorted(values)', 'sorted(values'],
  ['ruby', 'Lint/UnusedMethodArgument', '(values)', '(values, count = 0)'],
] as const)('%s: reports %s', async (language, rule, oldText, newText) => {
  const fixture = new ArticleFixture(language);
  fixture.replaceText(oldText, newText);
  expect(await fixture.formatProgram({write: true})).toContain(rule);
});
