import {useToast} from '@shared/components/Toast';
import {useUserMutation} from '@shared/data/queries';
import {STRINGS} from '@shared/text/strings';

interface NoteEdit {
  articleId: string;
  /** Blank text deletes the note. */
  text: string;
  previousText: string;
}

/** Confirms each save with a toast; a deletion's toast has Undo. */
export function useSaveNote(
  callbacks: {onSuccess?: () => void; onError?: () => void} = {},
): (edit: NoteEdit) => void {
  const showToast = useToast();
  const undoEdit = useUserMutation('notes', (store, edit: NoteEdit) =>
    store.saveNote(edit.articleId, edit.previousText),
  );
  return useUserMutation(
    'notes',
    (store, edit: NoteEdit) => store.saveNote(edit.articleId, edit.text),
    {
      onSuccess(edit) {
        if (edit.text.trim() !== '') {
          showToast({message: STRINGS.notes.saved});
        } else if (edit.previousText !== '') {
          showToast({
            message: STRINGS.notes.deleted,
            onUndo: () => undoEdit.mutate(edit),
          });
        }
        callbacks.onSuccess?.();
      },
      onError: callbacks.onError,
    },
  ).mutate;
}
