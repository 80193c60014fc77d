import fs from 'node:fs';
import path from 'node:path';
import {transformSync} from 'esbuild';
import * as kit from '@kit';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import {PROJECT_ROOT} from '@tools/library/paths';
import {evaluateModule} from './evaluateModule';

function readCodeBlocks(language: string): string {
  const markdown = fs.readFileSync(
    path.join(PROJECT_ROOT, 'docs/drawing-kit.md'),
    'utf8',
  );
  return [...markdown.matchAll(/```(\w+)\n(.*?)```/gs)]
    .filter(match => match[1] === language)
    .map(match => match[2])
    .join('');
}

const {code} = transformSync(readCodeBlocks('ts'), {
  loader: 'ts',
  format: 'cjs',
});
const examples = evaluateModule<Record<string, kit.Drawing>>(code, kit);

test.each(Object.keys(examples))(
  'the documented example %s has no faults',
  name => {
    expect(findDrawingFaults(examples[name])).toEqual([]);
  },
);

test('the documented signs are supported', () => {
  expect(kit.findUnsupportedCharacters(readCodeBlocks('text'))).toEqual(['\n']);
});
