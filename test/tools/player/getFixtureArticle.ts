import path from 'node:path';
import type {ArticleDirectory} from '@tools/library/articleDirectories';

export const VALID_FIXTURE_IDS = [
  'maximum',
  'graph',
  'board',
  'polygon',
  'tree',
  'pixels',
  'form',
];

export function getFixtureArticle(id: string): ArticleDirectory {
  return {
    id,
    categoryId: 'player/fixtures',
    path: path.join(__dirname, 'fixtures', id),
  };
}
