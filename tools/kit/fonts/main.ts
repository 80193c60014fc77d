import fs from 'node:fs';
import path from 'node:path';
import {format, resolveConfig} from 'prettier';
import {readAdvanceTables} from './readAdvanceTables';

const OUTPUT_FILE = path.join(__dirname, '../core/advanceTables.ts');

async function writeAdvanceTables(): Promise<void> {
  const source = `// Generated from assets/fonts by \`npm run font-metrics\`. Do not edit.
    import type {AdvanceTable} from './advanceEncoding';
    import type {FontName} from './types';

    export const ADVANCE_TABLES: Record<FontName, AdvanceTable> =
      ${JSON.stringify(readAdvanceTables())};`;
  const config = await resolveConfig(OUTPUT_FILE);
  fs.writeFileSync(
    OUTPUT_FILE,
    await format(source, {...config, filepath: OUTPUT_FILE}),
  );
}

writeAdvanceTables();
