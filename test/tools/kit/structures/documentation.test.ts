import fs from 'node:fs';
import path from 'node:path';
import {transformSync} from 'esbuild';
import * as kit from '@kit';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import {PROJECT_ROOT} from '@tools/library/paths';
import {evaluateModule} from '../evaluateModule';

const markdown = fs.readFileSync(
  path.join(PROJECT_ROOT, 'docs/drawing-structures.md'),
  'utf8',
);
const source = [...markdown.matchAll(/```ts\n(.*?)```/gs)]
  .map(match => match[1])
  .join('');
const {code} = transformSync(source, {loader: 'ts', format: 'cjs'});
const examples = evaluateModule<Record<string, kit.Drawing>>(code, kit);

test.each(Object.keys(examples))(
  'the documented example %s has no faults',
  name => {
    expect(findDrawingFaults(examples[name])).toEqual([]);
  },
);
