import type {SqlDatabase} from '@platform/Platform';
import type {Formula} from './records';

type Placement = [glyphId: number, x: number, y: number];
type FormulaRow = Omit<Formula, 'path'> & {placements: string};

/** Assembles an article's formulas from the glyph outlines that all formulas share. */
export async function loadFormulas(
  database: SqlDatabase,
  articleId: string,
): Promise<Formula[]> {
  const rows = await database.query<FormulaRow>(
    `SELECT id, text, width, height, depth, placements
     FROM article_formula JOIN formula ON id = formula_id
     WHERE article_id = ?`,
    [articleId],
  );
  const formulas = rows.map(row => ({
    ...row,
    placements: JSON.parse(row.placements) as Placement[],
  }));
  const glyphIds = new Set(
    formulas.flatMap(({placements}) => placements.map(([glyphId]) => glyphId)),
  );
  const glyphs = await database.query<{id: number; outline: string}>(
    'SELECT id, outline FROM glyph WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...glyphIds])],
  );
  const outlines = new Map(glyphs.map(({id, outline}) => [id, outline]));
  return formulas.map(({placements, ...formula}) => ({
    ...formula,
    path: placements
      .map(([glyphId, x, y]) => `M${x} ${y}${outlines.get(glyphId)}`)
      .join(''),
  }));
}
