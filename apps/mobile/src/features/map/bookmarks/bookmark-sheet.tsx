import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { type Bookmark, bookmarkSchema } from '@fitness/domain/bookmarks';

import { MarkerSummary } from '@/components/geography';
import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldError } from '@/ui/field-error';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { UnsyncedBadge } from '@/ui/unsynced-badge';
import { DISCARD_CHANGES_CONFIRMATION } from '@/ui/use-confirm-leave';
import { BookmarkFields } from './bookmark-fields';

interface BookmarkSheetProps {
  bookmark: Bookmark;
  /** Opens the form of a bookmark that has not been saved yet. */
  isNew?: boolean;
  onClose: () => void;
}

/** Shows, edits and deletes a bookmark. */
export function BookmarkSheet({ bookmark, isNew = false, onClose }: BookmarkSheetProps) {
  const { store } = useAccount();
  const { dialogs, haptics } = useServices();
  const showToast = useShowToast();
  const [isEditing, setIsEditing] = useState(isNew);
  const [initialBookmark] = useState(bookmark);
  const { control, handleSubmit, setError, formState } = useForm<Bookmark>({
    resolver: zodResolver(bookmarkSchema),
    defaultValues: initialBookmark,
  });
  const { isDirty, errors } = formState;

  const saveBookmark = handleSubmit((values) => {
    try {
      if (isNew) store.save('bookmarks', values);
      else if (!store.saveEdit('bookmarks', initialBookmark, values)) {
        return setError('root', { message: 'This bookmark was deleted on another phone.' });
      }
    } catch {
      return setError('root', { message: 'The bookmark could not be saved. Try again.' });
    }
    haptics.play('success');
    showToast('Bookmark saved');
    onClose();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete bookmark?',
      message: `"${bookmark.name}" is removed from all your phones.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    store.remove('bookmarks', bookmark.id);
    onClose();
  }

  async function confirmClose(): Promise<void> {
    if (!isDirty || (await dialogs.confirm(DISCARD_CHANGES_CONFIRMATION))) onClose();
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
      onClose={() => void confirmClose()}
    >
      <MarkerSummary kind="bookmark" coordinates={bookmark} title="Only you see this bookmark">
        <UnsyncedBadge table="bookmarks" recordId={bookmark.id} />
      </MarkerSummary>
      {isEditing && <BookmarkFields control={control} />}
      {!isEditing && bookmark.note !== '' && (
        <Card style={styles.note}>
          <Text selectable>{bookmark.note}</Text>
        </Card>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { backgroundColor: colors.surfaceRaised },
});
