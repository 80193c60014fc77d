import path from 'node:path';
import {parseArgs} from 'node:util';
import {getErrorMessage} from '@tools/compiler/errors';
import {findArticleDirectories} from '@tools/library/articleDirectories';
import {
  CACHE_DIRECTORY,
  CONTENT_SOURCE_DIRECTORY,
  PROJECT_ROOT,
} from '@tools/library/paths';
import {formatReport} from './formatReport';
import {listStages} from './listStages';
import {runStage} from './runStage';
import {isFault, type Finding} from './stage';

const CHECK_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, 'check');

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      fix: {type: 'boolean', default: false},
      'no-lint': {type: 'boolean', default: false},
      'no-programs': {type: 'boolean', default: false},
      timings: {type: 'boolean', default: false},
      content: {type: 'string', default: CONTENT_SOURCE_DIRECTORY},
    },
  });
  const articles = findArticleDirectories(
    positionals,
    path.resolve(values.content),
  );
  const stages = listStages({
    fix: values.fix,
    lint: !values['no-lint'],
    programs: !values['no-programs'],
  });

  const findings: Finding[] = [];
  for (const stage of stages) {
    const startTime = performance.now();
    try {
      findings.push(
        ...(await runStage(stage, articles, CHECK_CACHE_DIRECTORY)),
      );
    } catch (error) {
      findings.push({
        file: PROJECT_ROOT,
        message: `Stage "${stage.name}" did not finish: ${getErrorMessage(error)}`,
      });
    }
    if (values.timings) {
      const duration = Math.round(performance.now() - startTime);
      console.log(`${stage.name}: ${duration} ms`);
    }
  }
  console.log(formatReport(articles, findings));
  process.exitCode = findings.some(isFault) ? 1 : 0;
}

main().catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
