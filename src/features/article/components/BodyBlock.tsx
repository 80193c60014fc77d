import type {Element} from 'domhandler';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HorizontalScroll} from '@shared/components/HorizontalScroll';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {getChildElements} from '../bodyNodes';
import {BodyList} from './BodyList';
import {BodyTable} from './BodyTable';
import {DisplayFormula} from './DisplayFormula';
import {Figure} from './Figure';
import {Question} from './Question';
import {RichText} from './RichText';

function renderBlocks(elements: Element[]): ReactElement[] {
  return elements.map((element, index) => (
    <BodyBlock key={index} element={element} />
  ));
}

export const BodyBlock = memo(function BodyBlockView({
  element,
}: {
  element: Element;
}): ReactElement {
  const colors = useColors();
  const childElements = getChildElements(element);
  switch (element.name) {
    case 'h2':
      return (
        <RichText
          role="heading"
          variant="heading"
          nodes={element.children}
          style={styles.heading}
        />
      );
    case 'h3':
      return (
        <RichText
          role="heading"
          variant="subheading"
          nodes={element.children}
        />
      );
    case 'div':
      return <DisplayFormula formulaId={element.attribs['data-formula']} />;
    case 'figure':
      return (
        <Figure
          assetId={element.attribs['data-asset']}
          caption={childElements[0].children}
        />
      );
    case 'table':
      return <BodyTable table={element} />;
    case 'ul':
    case 'ol':
      return (
        <BodyList
          firstNumber={
            element.name === 'ol' ? Number(element.attribs.start ?? 1) : null
          }
          items={childElements.map(item =>
            renderBlocks(getChildElements(item)),
          )}
        />
      );
    case 'details':
      return (
        <Question question={childElements[0].children}>
          {renderBlocks(childElements.slice(1))}
        </Question>
      );
    case 'blockquote':
      return (
        <View style={[styles.callout, {backgroundColor: colors.primaryTint}]}>
          {renderBlocks(childElements)}
        </View>
      );
    case 'pre':
      return (
        <HorizontalScroll
          style={[styles.preformatted, {backgroundColor: colors.page}]}>
          <View style={styles.preformattedContent}>
            <RichText
              variant="preformatted"
              nodes={element.children}
              selectable
            />
          </View>
        </HorizontalScroll>
      );
    default:
      return <RichText nodes={element.children} />;
  }
});

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.md},
  callout: {gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.group},
  preformatted: {borderRadius: RADIUS.group},
  preformattedContent: {padding: SPACING.md},
});
