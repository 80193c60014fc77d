import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {decodeTokens} from '@core/content/codeLines';
import {STRINGS} from '@shared/text/strings';
import {FONTS} from '@shared/theme/fonts';
import {SPACING} from '@shared/theme/metrics';
import {getTokenColor} from '@shared/theme/syntaxColors';
import {useColors, useScheme} from '@shared/theme/ThemeProvider';

interface CodeLineProps {
  lineNumber: number;
  text: string;
  runs: string;
  isMarked: boolean;
  fontSize: number;
  gutterWidth: number;
}

export const LINE_PADDING = SPACING.md;
const LEADING = 1.55;

export function CodeLine({
  lineNumber,
  text,
  runs,
  isMarked,
  fontSize,
  gutterWidth,
}: CodeLineProps): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  const font = {
    fontFamily: FONTS.mono,
    fontSize,
    lineHeight: Math.round(fontSize * LEADING),
  };
  return (
    <View
      testID={isMarked ? 'marked-code-line' : 'code-line'}
      style={[styles.line, isMarked && {backgroundColor: colors.highlight}]}>
      <Text
        accessibilityHint={isMarked ? STRINGS.code.matchingLine : undefined}
        style={[
          font,
          styles.number,
          {width: gutterWidth, color: colors.textSecondary},
        ]}>
        {lineNumber}
      </Text>
      <Text style={[font, styles.code, {color: colors.text}]}>
        {decodeTokens(text, runs).map((token, index) =>
          token.kind === 'plain' ? (
            token.text
          ) : (
            <Text
              key={index}
              style={{color: getTokenColor(token.kind, scheme)}}>
              {token.text}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row'},
  number: {textAlign: 'right', userSelect: 'none'},
  code: {flex: 1, paddingHorizontal: LINE_PADDING},
});
