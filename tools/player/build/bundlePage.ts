import path from 'node:path';
import {build} from 'esbuild';
import {PROJECT_ROOT} from '@tools/library/paths';

const PAGE_DIRECTORY = path.resolve(__dirname, '../page');

export interface PageBundle {
  script: string;
  styles: string;
}

export async function bundlePage(exampleFile: string): Promise<PageBundle> {
  const {outputFiles} = await build({
    stdin: {
      contents: `
        import './polyfills';
        import './styles/index.css';
        import {startPlayer} from './startPlayer';
        import example from ${JSON.stringify(exampleFile)};
        startPlayer(example);`,
      resolveDir: PAGE_DIRECTORY,
    },
    absWorkingDir: PROJECT_ROOT,
    tsconfig: path.join(PROJECT_ROOT, 'tsconfig.json'),
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    charset: 'utf8',
    // A lookbehind would otherwise pass the build and throw in Safari 15.
    logOverride: {'unsupported-regexp': 'error'},
    // Both targets have \p{L}; esbuild's table also demands the newest Unicode.
    supported: {'regexp-unicode-property-escapes': true},
    logLevel: 'silent',
    outfile: 'page.js',
    write: false,
  });
  const getOutput = (extension: string): string =>
    outputFiles
      .filter(file => file.path.endsWith(extension))
      .map(file => file.text.trim())
      .join('');
  return {script: getOutput('.js'), styles: getOutput('.css')};
}
