import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {Colors} from '../theme/colors';
import {FONTS} from '../theme/fonts';
import {useColors} from '../theme/ThemeProvider';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: keyof Colors;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text style={[styles[variant], {color: colors[color]}, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  display: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24},
  strong: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23},
  label: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20},
  secondary: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16},
  code: {fontFamily: FONTS.mono, fontSize: 13, lineHeight: 20},
});
