import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Cost} from '@core/content/records';
import {AppText} from '@shared/components/AppText';
import {STRINGS} from '@shared/text/strings';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {FormulaImage} from './FormulaImage';

const FONT_SIZE = 16;

export function CostCard({costs}: {costs: Cost[]}): ReactElement {
  const backgroundColor = useColors().page;
  return (
    <View
      role="group"
      aria-label={STRINGS.article.costs}
      style={[styles.card, {backgroundColor}]}>
      {costs.map(({label, formulaId}) => (
        <View key={label} style={styles.cost}>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.label}>
            {label}
          </AppText>
          <FormulaImage formulaId={formulaId} fontSize={FONT_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  label: {flexGrow: 1},
  cost: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
});
