import {parseArgs} from 'node:util';
import {
  LANGUAGE_IDS,
  LANGUAGES,
  type LanguageId,
} from '@core/content/languages';
import {findArticleDirectories} from '@tools/library/articleDirectories';
import {formatDiagnostic} from '@tools/library/diagnostic';
import {formatPrograms} from './formatPrograms';
import {hasPrograms, verifyPrograms} from './verifyPrograms';

function parseLanguage(name: string): LanguageId {
  const language = LANGUAGE_IDS.find(
    id => id === name || LANGUAGES[id].extension === name,
  );
  if (!language) {
    throw new Error(
      `--languages takes ${LANGUAGE_IDS.join(', ')}, not "${name}".`,
    );
  }
  return language;
}

function parseCpuLimit(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--cpu-limit takes a positive integer, not "${text}".`);
  }
  return Number(text);
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      languages: {type: 'string', default: LANGUAGE_IDS.join()},
      fix: {type: 'boolean', default: false},
      'cpu-limit': {type: 'string'},
    },
  });
  const languages = values.languages.split(',').map(parseLanguage);
  const cpuLimit = values['cpu-limit'];
  const cpuLimitSeconds = cpuLimit ? parseCpuLimit(cpuLimit) : undefined;
  const articles = findArticleDirectories(positionals).filter(hasPrograms);

  const diagnostics = [
    ...(await formatPrograms(articles, {languages, write: values.fix})),
    ...(await verifyPrograms(articles, {languages, cpuLimitSeconds})),
  ];
  for (const diagnostic of diagnostics) {
    console.error(formatDiagnostic(diagnostic));
  }
  console.log(
    `Articles: ${articles.length}, programs: ${articles.length * languages.length}, faults: ${diagnostics.length}.`,
  );
  process.exitCode = diagnostics.length > 0 ? 1 : 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
