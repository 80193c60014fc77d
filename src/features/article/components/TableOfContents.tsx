import type {Element} from 'domhandler';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Disclosure} from '@shared/components/Disclosure';
import {Touchable} from '@shared/components/Touchable';
import {STRINGS} from '@shared/text/strings';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {RichText} from './RichText';

interface TableOfContentsProps {
  headings: Element[];
  onSelect: (heading: Element) => void;
}

export function TableOfContents({
  headings,
  onSelect,
}: TableOfContentsProps): ReactElement {
  const borderColor = useColors().border;
  return (
    <Disclosure
      title={STRINGS.article.contents}
      style={[styles.box, {borderColor}]}>
      {headings.map((heading, index) => (
        <Touchable
          key={index}
          role="link"
          style={[styles.entry, {borderColor}]}
          onPress={() => onSelect(heading)}>
          <RichText nodes={heading.children} variant="contents" />
        </Touchable>
      ))}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  entry: {
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
