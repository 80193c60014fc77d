import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {Icon} from '@shared/components/Icon';
import {layoutStyles} from '@shared/components/layoutStyles';
import {SectionHeading} from '@shared/components/SectionHeading';
import {Touchable} from '@shared/components/Touchable';
import {useHistory} from '@shared/data/queries';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {listRecentArticles} from '../listRecentArticles';

export function ContinueReading(): ReactElement | null {
  const navigation = useStackNavigation();
  const entries = listRecentArticles(useHistory() ?? []);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading>{STRINGS.home.continueReading}</SectionHeading>
      <Card style={styles.card}>
        {entries.map(({articleId, title}) => (
          <Touchable
            key={articleId}
            style={[layoutStyles.row, styles.entry]}
            onPress={() =>
              navigation.navigate('Article', {articleId, resumesReading: true})
            }>
            <Icon name="book-open" size={15} color="primary" />
            <AppText style={layoutStyles.fill}>{title}</AppText>
            <Icon name="chevron-right" size={13} color="textSecondary" />
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: SPACING.xs},
  entry: {paddingVertical: SPACING.sm},
});
