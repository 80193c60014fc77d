import path from 'node:path';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {PROJECT_ROOT} from '@tools/library/paths';
import {isFault, isInArticle, type Finding} from './stage';

/** One cause, such as a figure's wrong cell size, can give dozens of faults. */
const MAX_FINDINGS_PER_LOCATION = 6;

/** Several stages load the same module, and so report the same exception. */
function removeDuplicates(findings: Finding[]): Finding[] {
  const entries = findings.map(
    finding =>
      [`${finding.file}:${finding.line}:${finding.message}`, finding] as const,
  );
  return [...new Map(entries).values()];
}

function compareLocations(a: Finding, b: Finding): number {
  return a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0);
}

function formatLocation({file, line}: Finding, directory: string): string {
  const relativeFile = path.relative(directory, file);
  return relativeFile && `${relativeFile}${line ? `:${line}` : ''}: `;
}

function formatGroup(directory: string, findings: Finding[]): string[] {
  const messagesByLocation = new Map<string, string[]>();
  for (const finding of findings) {
    const location = formatLocation(finding, directory);
    const messages = messagesByLocation.get(location) ?? [];
    messages.push(`${finding.isAdvice ? 'Advice: ' : ''}${finding.message}`);
    messagesByLocation.set(location, messages);
  }
  const lines = [...messagesByLocation].flatMap(([location, messages]) => {
    const omitted = messages.splice(MAX_FINDINGS_PER_LOCATION);
    if (omitted.length > 0) {
      messages.push(`… and ${omitted.length} more.`);
    }
    return messages.map(
      message => `  ${location}${message.replaceAll('\n', '\n    ')}`,
    );
  });
  const heading = path.relative(process.cwd(), directory) || '.';
  return lines.length > 0 ? [`${heading}${path.sep}`, ...lines] : [];
}

/** Groups `findings` by article, and ends with a line of totals. */
export function formatReport(
  articles: ArticleDirectory[],
  findings: Finding[],
): string {
  const distinct = removeDuplicates(findings).sort(compareLocations);
  const globalFindings = distinct.filter(
    finding => !articles.some(article => isInArticle(finding, article)),
  );
  return [
    ...articles.flatMap(article =>
      formatGroup(
        article.path,
        distinct.filter(finding => isInArticle(finding, article)),
      ),
    ),
    ...formatGroup(PROJECT_ROOT, globalFindings),
    `Articles: ${articles.length}, faults: ${distinct.filter(isFault).length}.`,
  ].join('\n');
}
