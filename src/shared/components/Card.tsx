import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {CARD_SHADOW, RADIUS, SPACING} from '../theme/metrics';
import {useColors} from '../theme/ThemeProvider';
import {Touchable, type TouchableProps} from './Touchable';

export function Card({style, ...props}: ViewProps): ReactElement {
  const backgroundColor = useColors().card;
  return <View style={[styles.card, {backgroundColor}, style]} {...props} />;
}

export function TouchableCard({style, ...props}: TouchableProps): ReactElement {
  const backgroundColor = useColors().card;
  return (
    <Touchable style={[styles.card, {backgroundColor}, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
});
