import path from 'node:path';
import solidIcons from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import {z} from 'zod';
import type {Category} from '@core/content/records';
import {ID_PATTERN} from './articleFiles';
import {readYamlFile} from './parseYaml';

export const CATEGORIES_FILE = 'categories.yaml';

export type CategoryDefinition = Omit<Category, 'articleCount'>;

export const idSchema = z.string().regex(ID_PATTERN);
export const headingSchema = z.strictObject({
  title: z.string().min(1),
  summary: z.string().min(1),
  icon: z.string().refine(name => Object.hasOwn(solidIcons, name), {
    error: ({input}) => `"${input}" is not a free solid FontAwesome 6 icon`,
  }),
});
const categoriesSchema = z.record(
  idSchema,
  headingSchema.extend({
    subcategories: z.record(idSchema, headingSchema),
  }),
);

/** Lists each category before its subcategories. Throws a CompilationError. */
export function readCategories(contentDirectory: string): CategoryDefinition[] {
  const file = path.join(contentDirectory, CATEGORIES_FILE);
  const value = readYamlFile(file, categoriesSchema);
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
