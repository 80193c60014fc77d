import fs from 'node:fs';
import path from 'node:path';

export interface LabelledQuery {
  query: string;
  /** Any of these is a right first result. */
  expectedIds: string[];
  kind: string;
}

/** The queries are model-written and model-labelled. */
export function readLabelledQueries(): LabelledQuery[] {
  const [, ...rows] = fs
    .readFileSync(path.join(__dirname, 'queries.tsv'), 'utf8')
    .trimEnd()
    .split(/\r?\n/);
  return rows.map(row => {
    const [query, expectedIds, kind] = row.split('\t');
    return {query, expectedIds: expectedIds.split(','), kind};
  });
}
