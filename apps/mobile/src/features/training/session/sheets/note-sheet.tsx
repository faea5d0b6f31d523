import { useState } from 'react';

import { isStorableText } from '@fitness/domain/common';
import { NOTE_MAX_LENGTH } from '@fitness/domain/workouts';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

interface NoteSheetProps {
  title: string;
  note: string | undefined;
  /** Receives blank text when the note is removed. */
  onSave: (note: string) => void;
  onClose: () => void;
}

/** Closing the sheet in any way saves the note, so that typed text is never lost. */
export function NoteSheet({ title, note = '', onSave, onClose }: NoteSheetProps) {
  const [text, setText] = useState(note);
  const isValid = isStorableText(text);

  function saveAndClose(): void {
    if (!isValid) return;
    if (text !== note) onSave(text);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={saveAndClose}
      footer={<Button label="Save" variant="accent" onPress={saveAndClose} />}
    >
      <TextField
        label="Note"
        value={text}
        onChangeText={setText}
        error={isValid ? undefined : 'Remove the last character, which is incomplete'}
        maxLength={NOTE_MAX_LENGTH}
        multiline
        autoFocus
        isOnSurface
      />
    </Sheet>
  );
}
