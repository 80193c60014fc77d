import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {HorizontalScroll} from '@shared/components/HorizontalScroll';
import {useArticleFontSize} from '@shared/data/SettingsProvider';
import {SPACING} from '@shared/theme/metrics';
import {useArticleContext} from '../hooks/useArticleContext';
import {useColumnWidth} from '../hooks/useColumnWidth';
import {EM_PER_FORMULA_UNIT, FormulaImage} from './FormulaImage';

/** A formula shrinks this far to fit the column; a wider one scrolls. */
const MIN_SCALE = 0.8;

export function DisplayFormula({formulaId}: {formulaId: string}): ReactElement {
  const fontSize = useArticleFontSize();
  const {width} = useArticleContext().formulas[formulaId];
  const fittingSize =
    (useColumnWidth() - 1) /
    (width * EM_PER_FORMULA_UNIT * useWindowDimensions().fontScale);
  return (
    <HorizontalScroll contentContainerStyle={styles.content}>
      <FormulaImage
        formulaId={formulaId}
        fontSize={Math.min(
          fontSize,
          Math.max(fittingSize, fontSize * MIN_SCALE),
        )}
      />
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', paddingVertical: SPACING.xs},
});
