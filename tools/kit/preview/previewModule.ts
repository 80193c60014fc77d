import fs from 'node:fs';
import path from 'node:path';
import type {Diagnostic} from '@tools/library/diagnostic';
import {findDrawingFaults} from '../checks/findDrawingFaults';
import {isDrawing} from '../core';
import {renderContactSheets, type NamedDrawing} from './contactSheet';

export interface Preview {
  sheetFiles: string[];
  diagnostics: Diagnostic[];
}

function loadDrawings(moduleFile: string): NamedDrawing[] {
  const exported: Record<string, unknown> = require(moduleFile);
  return Object.entries(exported).flatMap(([name, drawing]) =>
    isDrawing(drawing) ? [{name, drawing}] : [],
  );
}

function hasFiniteBounds({drawing}: NamedDrawing): boolean {
  return Number.isFinite(drawing.bounds.width + drawing.bounds.height);
}

/** Writes the module's drawings to `<outputPrefix>-1.png`, `-2.png` and so on. */
export function previewModule(
  moduleFile: string,
  outputPrefix: string,
): Preview {
  const figures = loadDrawings(moduleFile);
  if (figures.length === 0) {
    return {
      sheetFiles: [],
      diagnostics: [
        {file: moduleFile, message: 'The module exports no Drawing.'},
      ],
    };
  }
  fs.mkdirSync(path.dirname(outputPrefix), {recursive: true});
  const sheetFiles = renderContactSheets(figures.filter(hasFiniteBounds)).map(
    (png, index) => {
      const sheetFile = `${outputPrefix}-${index + 1}.png`;
      fs.writeFileSync(sheetFile, png);
      return sheetFile;
    },
  );
  const diagnostics = figures.flatMap(({name, drawing}) =>
    findDrawingFaults(drawing).map(fault => ({
      file: moduleFile,
      message: `${name}: ${fault}`,
    })),
  );
  return {sheetFiles, diagnostics};
}
