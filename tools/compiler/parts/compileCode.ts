import {isUtf8} from 'node:buffer';
import fs from 'node:fs';
import {splitCodeLines} from '@core/content/codeLines';
import {getImplementationId, LANGUAGES} from '@core/content/languages';
import type {Implementation} from '@core/content/records';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import type {Diagnostic} from '@tools/library/diagnostic';
import {listProgramFiles} from '../sources/articleFiles';
import {highlightCode} from './highlightCode';
import type {PartResult} from './partTypes';

export function compileCode(
  article: ArticleDirectory,
): PartResult<Implementation[]> {
  const implementations: Implementation[] = [];
  const diagnostics: Diagnostic[] = [];
  for (const {language, file} of listProgramFiles(article)) {
    const bytes = fs.readFileSync(file);
    if (implementations.some(other => other.language === language)) {
      const message = `The article already has a program in ${LANGUAGES[language].name}.`;
      diagnostics.push({file, line: 1, message});
    } else if (bytes.length === 0 || !isUtf8(bytes)) {
      diagnostics.push({
        file,
        line: 1,
        message: 'A program must be non-empty UTF-8 text.',
      });
    } else {
      const code = bytes.toString('utf8');
      implementations.push({
        id: getImplementationId(article.id, language),
        articleId: article.id,
        language,
        lineCount: splitCodeLines(code).length,
        code,
        highlights: highlightCode(code, language),
      });
    }
  }
  return {value: implementations, diagnostics};
}
