import { zodResolver } from '@hookform/resolvers/zod';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { type Bookmark, bookmarkSchema } from '@fitness/domain/bookmarks';
import type { Coordinates } from '@fitness/domain/common';

import { LocationPickerSheet, MarkerSummary } from '@/components/geography';
import { useStoreWrite } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { getSaveErrorMessage } from '@/ui/error-message';
import { FieldError } from '@/ui/field-error';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { UnsyncedBadge } from '@/ui/unsynced-badge';
import { useConfirmClose } from '@/ui/use-confirm-leave';
import { BookmarkFields } from './bookmark-fields';

interface BookmarkSheetProps {
  bookmark: Bookmark;
  /** Opens the form of a bookmark that has not been saved yet. */
  isNew?: boolean;
  onSaved: (bookmark: Bookmark) => void;
  onClose: () => void;
}

/** Shows, edits and deletes a bookmark. */
export function BookmarkSheet({ bookmark, isNew = false, onSaved, onClose }: BookmarkSheetProps) {
  const { store } = useAccount();
  const writeToStore = useStoreWrite();
  const { dialogs, haptics } = useServices();
  const confirmClose = useConfirmClose(onClose);
  const showToast = useShowToast();
  const [isEditing, setIsEditing] = useState(isNew);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [initialBookmark] = useState(bookmark);
  const { control, handleSubmit, setError, setValue, formState } = useForm<Bookmark>({
    resolver: zodResolver(bookmarkSchema),
    defaultValues: initialBookmark,
  });
  const { isDirty, errors } = formState;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });

  function moveBookmark(coordinates: Coordinates): void {
    setValue('lat', coordinates.lat, { shouldDirty: true });
    setValue('lng', coordinates.lng, { shouldDirty: true });
    setIsPickerOpen(false);
  }

  const saveBookmark = handleSubmit((values) => {
    try {
      if (isNew) store.save('bookmarks', values);
      else if (!store.saveEdit('bookmarks', initialBookmark, values)) {
        return setError('root', { message: 'This bookmark was deleted on another phone.' });
      }
    } catch (error) {
      const message = getSaveErrorMessage(error, 'The bookmark could not be saved. Try again.');
      return setError('root', { message });
    }
    haptics.play('success');
    showToast('Bookmark saved');
    onSaved(values);
    onClose();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete bookmark?',
      message: `"${bookmark.name}" is removed from all your phones.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && writeToStore(() => store.remove('bookmarks', bookmark.id))) onClose();
  }

  const footer = isEditing ? (
    <>
      <FieldError message={errors.root?.message} />
      <Button label="Save bookmark" variant="accent" onPress={() => void saveBookmark()} />
    </>
  ) : (
    <Row>
      <Button
        label="Delete"
        icon={Trash}
        variant="destructive"
        isFlexible
        onPress={() => void confirmDeletion()}
      />
      <Button label="Edit" icon={Pencil} isFlexible onPress={() => setIsEditing(true)} />
    </Row>
  );
  const editorTitle = isNew ? 'New bookmark' : 'Edit bookmark';

  return (
    <Sheet
      title={isEditing ? editorTitle : bookmark.name}
      footer={footer}
      onClose={() => void confirmClose(isDirty)}
    >
      <MarkerSummary kind="bookmark" coordinates={{ lat, lng }} title="Only you see this">
        {isEditing ? (
          <Button label="Move" icon={Move} isCompact onPress={() => setIsPickerOpen(true)} />
        ) : (
          <UnsyncedBadge table="bookmarks" recordId={bookmark.id} />
        )}
      </MarkerSummary>
      {isEditing && <BookmarkFields control={control} />}
      {!isEditing && bookmark.note !== '' && (
        <Card style={styles.note}>
          <Text selectable>{bookmark.note}</Text>
        </Card>
      )}
      {isPickerOpen && (
        <LocationPickerSheet
          kind="bookmark"
          initialValue={{ lat, lng }}
          onSelect={moveBookmark}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { backgroundColor: colors.surfaceRaised },
});
