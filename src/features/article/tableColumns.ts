import {isTag, isText, type ChildNode, type Element} from 'domhandler';

// Widths are in ems. Native views have no table layout, so they are estimated.

const SPACE_WIDTH = 0.3;

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** An upper estimate for Inter, so that no word is broken. */
function estimateCharacterWidth(character: string): number {
  if (/[ijlłI.,:;!|'\u00a0]/.test(character)) {
    return 0.34;
  }
  if (/[mwMW%—…→←∞]/.test(character)) {
    return 1.02;
  }
  return /[a-ząćęńóśźż]/.test(character) ? 0.6 : 0.72;
}

const MONOSPACED_WIDTH = 0.56;

/** The widths of a cell's unbreakable pieces. */
function measureWords(
  cell: Element,
  measureFormula: (id: string) => number,
): number[] {
  const widths = [0];
  function visitNode(node: ChildNode, isCode: boolean): void {
    if (isText(node)) {
      for (const character of node.data) {
        if (character === ' ') {
          widths.push(0);
        } else {
          widths[widths.length - 1] += isCode
            ? MONOSPACED_WIDTH
            : estimateCharacterWidth(character);
        }
      }
    } else if (isTag(node) && node.name === 'span') {
      widths[widths.length - 1] += measureFormula(node.attribs['data-formula']);
    } else if (isTag(node)) {
      node.children.forEach(child =>
        visitNode(child, isCode || node.name === 'code'),
      );
    }
  }
  visitNode(cell, false);
  return widths;
}

/**
 * Gives each column at least its longest word, and shares the rest of
 * `availableWidth` among the columns that would otherwise wrap.
 */
export function computeColumnWidths(
  rows: Element[][],
  availableWidth: number,
  cellPadding: number,
  measureFormula: (id: string) => number,
): number[] {
  const columns = rows[0].map((_, index) =>
    rows.map(row => measureWords(row[index], measureFormula)),
  );
  const minWidths = columns.map(
    cells => Math.max(...cells.flat()) + cellPadding,
  );
  const maxWidths = columns.map(
    cells =>
      Math.max(
        ...cells.map(words => sum(words) + (words.length - 1) * SPACE_WIDTH),
      ) + cellPadding,
  );
  if (sum(maxWidths) <= availableWidth) {
    return maxWidths.map(width => (width * availableWidth) / sum(maxWidths));
  }
  if (sum(minWidths) >= availableWidth) {
    // The table scrolls anyway, so its prose gets room to be readable.
    return minWidths.map((width, index) =>
      Math.max(width, Math.min(maxWidths[index], availableWidth / 2)),
    );
  }
  const share =
    (availableWidth - sum(minWidths)) / (sum(maxWidths) - sum(minWidths));
  return minWidths.map(
    (width, index) => width + (maxWidths[index] - width) * share,
  );
}
