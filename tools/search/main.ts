import readline from 'node:readline';
import {compileContent} from '@tools/compiler/compileContent';
import {openCompiledLibrary} from '@tools/library/compiledLibrary';

async function main(): Promise<void> {
  await compileContent();
  const store = openCompiledLibrary();
  for await (const query of readline.createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    const {results} = await store.search(query, 'all', null);
    console.log(JSON.stringify(results.map(result => result.articleId)));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
