import {parseArgs} from 'node:util';
import {compileContent} from './compileContent';
import {getErrorMessage} from './errors';

const LOG_INTERVAL = 25;

function printProgress(compiledCount: number, staleCount: number): void {
  const message = `Compiling articles: ${compiledCount}/${staleCount}`;
  const isLast = compiledCount === staleCount;
  if (process.stdout.isTTY) {
    process.stdout.write(`\r${message}${isLast ? '\n' : ''}`);
  } else if (isLast || compiledCount % LOG_INTERVAL === 0) {
    console.log(message);
  }
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {content: {type: 'string'}, output: {type: 'string'}},
  });
  const {meta, hasChanged} = await compileContent({
    selectors: positionals,
    contentDirectory: values.content,
    outputDirectory: values.output,
    onProgress: printProgress,
  });
  console.log(
    `Content ${meta.version} ${hasChanged ? 'written' : 'is up to date'} (${process.uptime().toFixed(1)} s). ` +
      `Articles: ${meta.articleCount}, figures: ${meta.assetCount}, display formulas: ${meta.formulaCount}, ` +
      `examples: ${meta.exampleCount}, programs: ${meta.implementationCount}.`,
  );
}

main().catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
