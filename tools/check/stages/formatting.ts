import fs from 'node:fs';
import path from 'node:path';
import * as prettier from 'prettier';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {PROJECT_ROOT} from '@tools/library/paths';
import {listModules} from '../articleFiles';
import type {Finding} from '../stage';

const CONFIG_FILE = path.join(PROJECT_ROOT, '.prettierrc.js');

async function formatSource(source: string, file: string): Promise<string> {
  const options = await prettier.resolveConfig(file, {config: CONFIG_FILE});
  try {
    return await prettier.format(source, {...options, filepath: file});
  } catch (error) {
    // The type check reports a syntax error, with its line.
    if (error instanceof SyntaxError) {
      return source;
    }
    throw error;
  }
}

export async function formatModules(
  article: ArticleDirectory,
  {write}: {write: boolean},
): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const file of listModules(article)) {
    const source = fs.readFileSync(file, 'utf8');
    const formatted = await formatSource(source, file);
    if (formatted === source) {
      continue;
    }
    if (write) {
      fs.writeFileSync(file, formatted);
    } else {
      findings.push({file, message: 'Not formatted. Run with --fix.'});
    }
  }
  return findings;
}
