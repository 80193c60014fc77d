import type {Element} from 'domhandler';
import type {ReactElement} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextStyle,
} from 'react-native';
import {HorizontalScroll} from '@shared/components/HorizontalScroll';
import {useArticleFontSize} from '@shared/data/SettingsProvider';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {getChildElements} from '../bodyNodes';
import {useArticleContext} from '../hooks/useArticleContext';
import {useColumnWidth} from '../hooks/useColumnWidth';
import {computeColumnWidths} from '../tableColumns';
import {TEXT_VARIANTS} from '../textVariants';
import {EM_PER_FORMULA_UNIT} from './FormulaImage';
import {RichText} from './RichText';

const BORDER_WIDTH = 1;
const CELL_PADDING = 6;

export function BodyTable({table}: {table: Element}): ReactElement {
  const colors = useColors();
  const {formulas} = useArticleContext();
  const emSize =
    useArticleFontSize() *
    TEXT_VARIANTS.cell.scale *
    useWindowDimensions().fontScale;
  const availableWidth = useColumnWidth() - 2 * (BORDER_WIDTH + SPACING.xs);
  const rows = getChildElements(table)
    .flatMap(getChildElements)
    .map(getChildElements);
  const widths = computeColumnWidths(
    rows,
    availableWidth / emSize,
    (2 * CELL_PADDING + 1) / emSize,
    id => formulas[id].width * EM_PER_FORMULA_UNIT,
  );

  function renderCell(cell: Element, index: number): ReactElement {
    const isHeader = cell.name === 'th';
    return (
      <View
        key={index}
        role={isHeader ? 'columnheader' : 'cell'}
        style={[styles.cell, {width: widths[index] * emSize}]}>
        <RichText
          nodes={cell.children}
          variant={isHeader ? 'headerCell' : 'cell'}
          style={{textAlign: cell.attribs.align as TextStyle['textAlign']}}
        />
      </View>
    );
  }

  return (
    <HorizontalScroll style={[styles.frame, {borderColor: colors.border}]}>
      <View role="table">
        {rows.map((cells, index) => (
          <View
            key={index}
            role="row"
            style={[
              styles.row,
              index === 0
                ? {backgroundColor: colors.page}
                : [styles.bodyRow, {borderColor: colors.border}],
            ]}>
            {cells.map(renderCell)}
          </View>
        ))}
      </View>
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  frame: {borderWidth: BORDER_WIDTH, borderRadius: RADIUS.group},
  row: {flexDirection: 'row', paddingHorizontal: SPACING.xs},
  bodyRow: {borderTopWidth: StyleSheet.hairlineWidth},
  cell: {
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
    paddingVertical: SPACING.sm,
  },
});
