import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {LanguageId} from '@core/content/languages';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import type {Diagnostic} from '@tools/library/diagnostic';
import {formatPrograms} from '@tools/verifier/formatPrograms';
import {getProgramFile} from '@tools/verifier/programs';
import {
  verifyPrograms,
  type VerifyOptions,
} from '@tools/verifier/verifyPrograms';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'verifier-test-'));

afterAll(() => fs.rmSync(rootDirectory, {recursive: true}));

function joinMessages(diagnostics: Diagnostic[]): string {
  return diagnostics.map(({message}) => message).join('\n');
}

/** An editable copy of the sound article in fixtures/median, with its own cache. */
export class ArticleFixture {
  readonly directory = fs.mkdtempSync(path.join(rootDirectory, 'median-'));
  readonly casesFile = path.join(this.directory, 'cases.ts');
  readonly programFile: string;
  private readonly article: ArticleDirectory;
  private readonly options: VerifyOptions;

  constructor(language: LanguageId) {
    fs.cpSync(path.join(__dirname, 'fixtures/median'), this.directory, {
      recursive: true,
    });
    this.article = {
      id: 'median',
      categoryId: 'test/test',
      path: this.directory,
    };
    this.programFile = getProgramFile(this.article, language);
    this.options = {
      languages: [language],
      cacheDirectory: path.join(this.directory, 'cache'),
    };
  }

  readProgram(): string {
    return fs.readFileSync(this.programFile, 'utf8');
  }

  replaceText(oldText: string, newText: string, file = this.programFile): void {
    const text = fs.readFileSync(file, 'utf8');
    expect(text).toContain(oldText);
    fs.writeFileSync(
      file,
      text.replace(oldText, () => newText),
    );
  }

  /** Returns the diagnostics' messages, or '' for a pass. */
  async verifyProgram(options?: VerifyOptions): Promise<string> {
    return joinMessages(
      await verifyPrograms([this.article], {...this.options, ...options}),
    );
  }

  /** Returns the diagnostics' messages, or '' for a pass. */
  async formatProgram({write} = {write: false}): Promise<string> {
    return joinMessages(
      await formatPrograms([this.article], {...this.options, write}),
    );
  }
}
