import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {ReadingPathList} from '@features/catalogue/components/ReadingPathList';
import {AppText} from '@shared/components/AppText';
import {TouchableCard} from '@shared/components/Card';
import {Icon} from '@shared/components/Icon';
import {IconButton} from '@shared/components/IconButton';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ListRow} from '@shared/components/ListRow';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {SectionHeading} from '@shared/components/SectionHeading';
import {useBookmarks} from '@shared/data/queries';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {CategoryGrid} from '../components/CategoryGrid';
import {ContinueReading} from '../components/ContinueReading';

export function HomeScreen(): ReactElement {
  const navigation = useStackNavigation();
  const bookmarkCount =
    useBookmarks()?.filter(bookmark => bookmark.isAvailable).length ?? 0;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame
      kind="tab"
      title={STRINGS.appName}
      actions={
        <IconButton
          name="gear"
          label={STRINGS.settings.title}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <ScrollView ref={scrollRef} contentContainerStyle={layoutStyles.page}>
        <AppText variant="display" style={styles.greeting}>
          {STRINGS.home.greeting}
        </AppText>
        <TouchableCard
          style={[layoutStyles.row, styles.searchCard]}
          onPress={() => navigation.navigate('Tabs', {screen: 'Search'})}>
          <Icon name="magnifying-glass" color="primary" />
          <AppText color="textSecondary" style={layoutStyles.fill}>
            {STRINGS.home.searchPrompt}
          </AppText>
        </TouchableCard>
        <ListRow
          icon="bookmark"
          title={STRINGS.tabs.Bookmarks}
          subtitle={STRINGS.home.bookmarkCount(bookmarkCount)}
          onPress={() => navigation.navigate('Tabs', {screen: 'Bookmarks'})}
        />
        <ContinueReading />
        <SectionHeading>{STRINGS.home.categories}</SectionHeading>
        <CategoryGrid />
        <ReadingPathList />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  greeting: {marginVertical: SPACING.sm},
  searchCard: {
    minHeight: 64,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
});
