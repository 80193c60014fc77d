import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';

export function SectionHeading({children}: {children: string}): ReactElement {
  return (
    <AppText role="heading" variant="title" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.md},
});
