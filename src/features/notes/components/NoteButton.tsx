import {usePreventRemove} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {Portal} from 'react-native-paper';
import {IconButton} from '@shared/components/IconButton';
import {useNotes} from '@shared/data/queries';
import {STRINGS} from '@shared/text/strings';
import {NoteSheet, type NoteSheetHandle} from './NoteSheet';

interface NoteButtonProps {
  articleId: string;
  isInitiallyOpen: boolean;
}

export function NoteButton({
  articleId,
  isInitiallyOpen,
}: NoteButtonProps): ReactElement {
  const notes = useNotes();
  const note = notes?.find(item => item.articleId === articleId);
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const sheetRef = useRef<NoteSheetHandle>(null);
  usePreventRemove(isOpen, () => sheetRef.current?.requestClose());
  // The text's state lives inside the portal: from outside, it would arrive a
  // render late and move the cursor.
  return (
    <>
      <IconButton
        name="note-sticky"
        isOutlined={!note}
        color={note ? 'primary' : 'text'}
        label={note ? STRINGS.notes.edit : STRINGS.notes.add}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && notes && (
        <Portal>
          <NoteSheet
            ref={sheetRef}
            articleId={articleId}
            savedText={note?.text ?? ''}
            onClose={() => setIsOpen(false)}
          />
        </Portal>
      )}
    </>
  );
}
