import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ListRow} from '@shared/components/ListRow';
import {StatusMessage} from '@shared/components/StatusMessage';
import {UnavailableSection} from '@shared/components/UnavailableSection';
import {useNotes} from '@shared/data/queries';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {useSaveNote} from '../hooks/useSaveNote';

export function NoteList(): ReactElement | null {
  const navigation = useStackNavigation();
  const notes = useNotes();
  const saveNote = useSaveNote();
  if (!notes) {
    return null;
  }
  return (
    <FlashList
      data={notes.filter(note => note.isAvailable)}
      keyExtractor={note => note.id}
      renderItem={({item: {articleId, title, text}}) => (
        <View style={layoutStyles.listItem}>
          <ListRow
            icon="note-sticky"
            title={title}
            subtitle={text.trim()}
            subtitleLineCount={4}
            onPress={() =>
              navigation.navigate('Article', {articleId, opensNote: true})
            }
          />
        </View>
      )}
      ListEmptyComponent={
        <StatusMessage
          icon="note-sticky"
          title={STRINGS.notes.emptyTitle}
          message={STRINGS.notes.empty}
        />
      }
      ListFooterComponent={
        <UnavailableSection
          items={notes}
          describeItem={note => note.text}
          onDelete={({articleId, text}) =>
            saveNote({articleId, text: '', previousText: text})
          }
        />
      }
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={layoutStyles.list}
    />
  );
}
