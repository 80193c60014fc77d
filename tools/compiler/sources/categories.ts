import fs from 'node:fs';
import path from 'node:path';
import solidIcons from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import {z} from 'zod';
import type {Category} from '@core/content/records';
import {CompilationError} from '../errors';
import {ID_PATTERN} from './articleFiles';
import {parseYaml} from './parseYaml';

export const CATEGORIES_FILE = 'categories.yaml';

export type CategoryDefinition = Omit<Category, 'articleCount'>;

const idSchema = z.string().regex(ID_PATTERN);
const subcategorySchema = z.strictObject({
  title: z.string().min(1),
  summary: z.string().min(1),
  icon: z.string().refine(name => Object.hasOwn(solidIcons, name), {
    error: ({input}) => `"${input}" is not a free solid FontAwesome 6 icon`,
  }),
});
const categoriesSchema = z.record(
  idSchema,
  subcategorySchema.extend({
    subcategories: z.record(idSchema, subcategorySchema),
  }),
);

/** Lists each category before its subcategories. Throws a CompilationError. */
export function readCategories(contentDirectory: string): CategoryDefinition[] {
  const file = path.join(contentDirectory, CATEGORIES_FILE);
  const {value, faults} = parseYaml(
    fs.readFileSync(file, 'utf8'),
    categoriesSchema,
  );
  if (!value) {
    throw new CompilationError(faults.map(fault => ({file, ...fault})));
  }
  return Object.entries(value).flatMap(
    ([id, {subcategories, ...category}], index) => [
      {id, parentId: null, order: index + 1, ...category},
      ...Object.entries(subcategories).map(
        ([name, subcategory], subcategoryIndex) => ({
          id: `${id}/${name}`,
          parentId: id,
          order: subcategoryIndex + 1,
          ...subcategory,
        }),
      ),
    ],
  );
}
