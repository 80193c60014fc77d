import {z} from 'zod';
import {type ParsedYaml, parseYaml} from './parseYaml';

const MAX_SUMMARY_LENGTH = 160;
const MAX_COST_COUNT = 4;
const REPLACEMENT_CHARACTER = '\uFFFD';

// The opening --- is also YAML's document marker, so keeping it keeps the lines.
const FRONT_MATTER = /^(--- *\n.*?\n)--- *(?:\n|$)/s;

/** YAML reads an alias such as 2048, or the cost 1, as a number. */
const scalarSchema = z.preprocess(
  value => (typeof value === 'number' ? String(value) : value),
  z.string().trim().min(1),
);
const plainTextSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^[^$]*$/, 'Expected plain text, without TeX');

const frontMatterSchema = z.strictObject({
  title: plainTextSchema,
  summary: plainTextSchema.max(MAX_SUMMARY_LENGTH),
  order: z.int().nonnegative(),
  updated: z.iso.date(),
  aliases: z.array(scalarSchema),
  complexity: z
    .record(z.string(), scalarSchema)
    .refine(costs => {
      const count = Object.keys(costs).length;
      return count >= 1 && count <= MAX_COST_COUNT;
    }, `Expected 1 to ${MAX_COST_COUNT} entries`)
    .optional(),
  words: z.array(scalarSchema).optional(),
});

export type FrontMatter = z.infer<typeof frontMatterSchema>;

export interface ArticleSource {
  frontMatter: ParsedYaml<FrontMatter>;
  markdown: string;
  /** The line of article.md on which `markdown` starts. */
  firstLine: number;
}

function createFaultySource(message: string, markdown: string): ArticleSource {
  return {
    frontMatter: {value: null, faults: [{line: 1, message}], getLine: () => 1},
    markdown,
    firstLine: 1,
  };
}

export function parseArticleSource(contents: string): ArticleSource {
  if (contents.includes(REPLACEMENT_CHARACTER)) {
    return createFaultySource('The file is not valid UTF-8.', '');
  }
  const source = contents
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');
  const match = FRONT_MATTER.exec(source);
  if (!match) {
    return createFaultySource(
      'The file must start with front matter between two --- lines.',
      source,
    );
  }
  const [header, yaml] = match;
  return {
    frontMatter: parseYaml(yaml, frontMatterSchema),
    markdown: source.slice(header.length),
    firstLine: header.split('\n').length,
  };
}
