import type {ChildNode} from 'domhandler';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Disclosure} from '@shared/components/Disclosure';
import {STRINGS} from '@shared/text/strings';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {RichText} from './RichText';

interface QuestionProps {
  question: ChildNode[];
  /** The answer. */
  children: ReactNode;
}

export function Question({question, children}: QuestionProps): ReactElement {
  const borderColor = useColors().border;
  return (
    <View style={[styles.box, {borderColor}]}>
      <RichText nodes={question} />
      <Disclosure
        title={STRINGS.article.answer}
        style={[styles.disclosure, {borderColor}]}>
        <View style={styles.answer}>{children}</View>
      </Disclosure>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: SPACING.md,
    padding: SPACING.md,
    paddingBottom: 0,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  disclosure: {borderTopWidth: StyleSheet.hairlineWidth},
  answer: {gap: SPACING.md, paddingBottom: SPACING.md},
});
