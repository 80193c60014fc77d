import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {countCodePoints, limitEdit} from '@core/text/textLength';
import {MAX_NOTE_LENGTH} from '@core/user/limits';
import {AppText} from '@shared/components/AppText';
import {layoutStyles} from '@shared/components/layoutStyles';
import {MessageDialog} from '@shared/components/MessageDialog';
import {PillButton} from '@shared/components/PillButton';
import {STRINGS} from '@shared/text/strings';
import {FONTS} from '@shared/theme/fonts';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {useSaveNote} from '../hooks/useSaveNote';
import {BottomSheet} from './BottomSheet';

export interface NoteSheetHandle {
  requestClose: () => void;
}

interface NoteSheetProps {
  ref: Ref<NoteSheetHandle>;
  articleId: string;
  savedText: string;
  onClose: () => void;
}

export function NoteSheet({
  ref,
  articleId,
  savedText,
  onClose,
}: NoteSheetProps): ReactElement {
  const colors = useColors();
  const [text, setText] = useState(savedText);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const saveNote = useSaveNote({
    onSuccess: onClose,
    onError: () => setHasFailed(true),
  });
  const length = countCodePoints(text);
  const isFull = length >= MAX_NOTE_LENGTH;

  function requestClose(): void {
    if (text === savedText) {
      onClose();
    } else {
      Keyboard.dismiss();
      setIsConfirming(true);
    }
  }

  useImperativeHandle(ref, () => ({requestClose}));

  return (
    <>
      <BottomSheet title={STRINGS.notes.title} onRequestClose={requestClose}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.form}>
          <TextInput
            aria-label={STRINGS.notes.fieldLabel}
            multiline
            autoFocus
            value={text}
            onChangeText={nextText =>
              setText(limitEdit(text, nextText, MAX_NOTE_LENGTH))
            }
            placeholder={STRINGS.notes.placeholder}
            placeholderTextColor={colors.textSecondary}
            style={[
              styles.input,
              {color: colors.text, backgroundColor: colors.page},
            ]}
          />
          <AppText
            variant="caption"
            color={isFull ? 'danger' : 'textSecondary'}
            style={styles.counter}>
            {isFull && `${STRINGS.notes.limitReached}: `}
            {STRINGS.notes.counter(length, MAX_NOTE_LENGTH)}
          </AppText>
          {hasFailed && (
            <AppText role="alert" variant="secondary" color="danger">
              {STRINGS.notes.saveFailed}
            </AppText>
          )}
          <View style={layoutStyles.wrappingRow}>
            {savedText !== '' && (
              <PillButton
                variant="danger"
                icon="trash-can"
                label={STRINGS.common.delete}
                onPress={() =>
                  saveNote({articleId, text: '', previousText: savedText})
                }
              />
            )}
            <PillButton
              icon="check"
              label={STRINGS.notes.save}
              style={styles.save}
              onPress={() =>
                saveNote({articleId, text, previousText: savedText})
              }
            />
          </View>
        </ScrollView>
      </BottomSheet>
      {isConfirming && (
        <MessageDialog
          title={STRINGS.notes.discardTitle}
          message={STRINGS.notes.discardMessage}
          onDismiss={() => setIsConfirming(false)}>
          <PillButton
            variant="danger"
            label={STRINGS.notes.discard}
            onPress={onClose}
          />
          <PillButton
            label={STRINGS.notes.keepEditing}
            onPress={() => setIsConfirming(false)}
          />
        </MessageDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.sm},
  input: {
    height: 160,
    padding: SPACING.md,
    borderRadius: RADIUS.group,
    fontFamily: FONTS.regular,
    fontSize: 16,
    textAlignVertical: 'top',
  },
  counter: {textAlign: 'right'},
  save: {flexGrow: 1},
});
