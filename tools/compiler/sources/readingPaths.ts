import fs from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import type {ReadingPath} from '@core/content/records';
import {headingSchema, idSchema} from './categories';
import {readYamlFile} from './parseYaml';

/** A library need not have reading paths. Throws a CompilationError. */
export function readReadingPaths(
  contentDirectory: string,
  knownIds: Set<string>,
): ReadingPath[] {
  const file = path.join(contentDirectory, 'paths.yaml');
  if (!fs.existsSync(file)) {
    return [];
  }
  const articleIdSchema = z.string().refine(id => knownIds.has(id), {
    error: ({input}) => `no article has the id "${input}"`,
  });
  const stageSchema = z
    .strictObject({
      title: z.string().min(1),
      description: z.string().min(1),
      articles: z.array(articleIdSchema).min(1),
    })
    .transform(({articles, ...stage}) => ({...stage, articleIds: articles}));
  const paths = readYamlFile(
    file,
    z.record(
      idSchema,
      headingSchema.extend({stages: z.array(stageSchema).min(1)}),
    ),
  );
  return Object.entries(paths).map(([id, readingPath]) => ({
    id,
    ...readingPath,
  }));
}
