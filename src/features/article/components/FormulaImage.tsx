import type {ReactElement} from 'react';
import {PixelRatio, Platform, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Colors} from '@shared/theme/colors';
import {useColors} from '@shared/theme/ThemeProvider';
import {useArticleContext} from '../hooks/useArticleContext';

interface FormulaImageProps {
  formulaId: string;
  /** The size of the surrounding text, before the system's font scale. */
  fontSize: number;
  color?: keyof Colors;
  isInline?: boolean;
}

/** Text ems for one formula unit. The math font's letters are smaller than Inter's. */
export const EM_PER_FORMULA_UNIT = 1.12 / 1000;

// Android multiplies an inline view's size by the font scale once more. From API
// level 34 on its scaling is not linear, and dividing by it could overlap the text.
function getInlineBoxScale(): number {
  return Platform.OS === 'android' && Platform.Version < 34
    ? 1 / PixelRatio.getFontScale()
    : 1;
}

export function FormulaImage({
  formulaId,
  fontSize,
  color = 'text',
  isInline = false,
}: FormulaImageProps): ReactElement {
  const fill = useColors()[color];
  const {text, width, height, depth, path} =
    useArticleContext().formulas[formulaId];
  const scale = fontSize * PixelRatio.getFontScale() * EM_PER_FORMULA_UNIT;
  // A view inside text stands on the baseline, so the depth overflows below it.
  const boxScale = isInline ? scale * getInlineBoxScale() : scale;
  const boxHeight = Math.max(
    1,
    (isInline ? height - depth : height) * boxScale,
  );
  // react-native-svg truncates its size to whole points, so the canvas is rounded up.
  const canvasWidth = Math.ceil(width * scale);
  const canvasHeight = Math.ceil(height * scale);
  return (
    <View
      accessible
      role="img"
      aria-label={text}
      style={{width: width * boxScale, height: boxHeight}}>
      <Svg
        width={canvasWidth}
        height={canvasHeight}
        viewBox={`0 0 ${canvasWidth / scale} ${canvasHeight / scale}`}
        style={styles.drawing}>
        <Path d={path} fill={fill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {position: 'absolute', top: 0, left: 0},
});
