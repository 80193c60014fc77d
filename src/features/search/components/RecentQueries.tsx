import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ListRow} from '@shared/components/ListRow';
import {StatusMessage} from '@shared/components/StatusMessage';
import {useUserQuery} from '@shared/data/queries';
import {STRINGS} from '@shared/text/strings';

export function RecentQueries({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactElement | null {
  const queries = useUserQuery(['recent-queries'], store =>
    store.getRecentQueries(),
  );
  if (!queries) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.page}>
      {queries.length === 0 ? (
        <StatusMessage
          icon="magnifying-glass"
          title={STRINGS.search.introTitle}
          message={STRINGS.search.intro}
        />
      ) : (
        <AppText role="heading" variant="label" color="textSecondary">
          {STRINGS.search.recent}
        </AppText>
      )}
      {queries.map(({id, text}) => (
        <ListRow
          key={id}
          icon="clock-rotate-left"
          title={text}
          onPress={() => onSelect(text)}
        />
      ))}
    </ScrollView>
  );
}
