import {isTag, isText, type ChildNode} from 'domhandler';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useArticleFontSize} from '@shared/data/SettingsProvider';
import {useStackNavigation} from '@shared/routes';
import {FONTS} from '@shared/theme/fonts';
import {useColors} from '@shared/theme/ThemeProvider';
import {TEXT_VARIANTS, type TextVariant} from '../textVariants';
import {FormulaImage} from './FormulaImage';

interface RichTextProps extends TextProps {
  nodes: ChildNode[];
  variant?: TextVariant;
}

const INLINE_CODE_SCALE = 0.9;

/** Draws inline HTML as one native text. */
export function RichText({
  nodes,
  variant = 'paragraph',
  style,
  ...props
}: RichTextProps): ReactElement {
  const colors = useColors();
  const navigation = useStackNavigation();
  const {fontFamily, scale, leading, color} = TEXT_VARIANTS[variant];
  const fontSize = useArticleFontSize() * scale;

  function renderNode(node: ChildNode, index: number): ReactNode {
    if (!isTag(node)) {
      return isText(node) ? node.data : null;
    }
    const children = node.children.map(renderNode);
    switch (node.name) {
      case 'span':
        return (
          <FormulaImage
            key={index}
            formulaId={node.attribs['data-formula']}
            fontSize={fontSize}
            color={color}
            isInline
          />
        );
      case 'br':
        return '\n';
      case 'a':
        return (
          <Text
            key={index}
            role="link"
            style={[styles.link, {color: colors.primary}]}
            onPress={() =>
              navigation.push('Article', {
                articleId: node.attribs.href.replace('article:', ''),
              })
            }>
            {children}
          </Text>
        );
      case 'code':
        return (
          <Text
            key={index}
            style={[
              styles.code,
              {
                fontSize: fontSize * INLINE_CODE_SCALE,
                backgroundColor: colors.page,
              },
            ]}>
            {children}
          </Text>
        );
      case 'b':
        return (
          <Text key={index} style={{color: colors.primary}}>
            {children}
          </Text>
        );
      default:
        return (
          <Text
            key={index}
            style={node.name === 'em' ? styles.emphasis : styles.strong}>
            {children}
          </Text>
        );
    }
  }

  return (
    <Text
      style={[
        {
          fontFamily,
          fontSize,
          lineHeight: Math.round(fontSize * leading),
          color: colors[color],
        },
        style,
      ]}
      {...props}>
      {nodes.map(renderNode)}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
  code: {fontFamily: FONTS.mono},
  emphasis: {fontFamily: FONTS.italic},
  strong: {fontFamily: FONTS.semibold},
});
