import { type Control, useController } from 'react-hook-form';

import {
  type Bookmark,
  BOOKMARK_NAME_MAX_LENGTH,
  BOOKMARK_NOTE_MAX_LENGTH,
} from '@fitness/domain/bookmarks';

import { TextField } from '@/ui/text-field';

export function BookmarkFields({ control }: { control: Control<Bookmark> }) {
  const name = useController({ control, name: 'name' });
  const note = useController({ control, name: 'note' });
  return (
    <>
      <TextField
        label="Name"
        placeholder="Pull-up bars in the park"
        isOnSurface
        maxLength={BOOKMARK_NAME_MAX_LENGTH}
        value={name.field.value}
        error={name.fieldState.error && 'Give this place a name.'}
        onChangeText={name.field.onChange}
      />
      <TextField
        label="Note (optional)"
        placeholder="Equipment, best time, how to get in"
        isOnSurface
        multiline
        maxLength={BOOKMARK_NOTE_MAX_LENGTH}
        value={note.field.value}
        error={note.fieldState.error && 'Some characters cannot be saved.'}
        onChangeText={note.field.onChange}
      />
    </>
  );
}
