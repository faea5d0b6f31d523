import { zodResolver } from '@hookform/resolvers/zod';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FRIEND_CODE_LENGTH, requestFriendshipEndpoint } from '@fitness/domain/friends';

import { useOfferPush } from '@/features/notifications';
import { Button } from '@/ui/button';
import { Column } from '@/ui/stack';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';
import { getFriendErrorText, useRequestFriendship } from './queries';

/** `linkedCode` comes from a friend's link, and leaves one tap to send the request. */
export function AddFriendForm({ linkedCode = '' }: { linkedCode?: string }) {
  const form = useForm({
    resolver: zodResolver(requestFriendshipEndpoint.body),
    defaultValues: { friendCode: linkedCode },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'friendCode' });
  const request = useRequestFriendship();
  const showToast = useShowToast();
  const offerPush = useOfferPush();

  const submit = form.handleSubmit(({ friendCode }) =>
    request.mutate(friendCode, {
      onSuccess({ user, status }) {
        const name = user.displayName;
        showToast(
          status === 'accepted' ? `You and ${name} are now friends` : `Request sent to ${name}`,
        );
        Keyboard.dismiss();
        form.reset({ friendCode: '' });
        offerPush();
      },
    }),
  );

  function getErrorText(): string | undefined {
    if (fieldState.error) return `A friend code has ${FRIEND_CODE_LENGTH} letters and digits.`;
    return request.error ? getFriendErrorText(request.error) : undefined;
  }

  return (
    <Column>
      <TextField
        label="Add by friend code"
        placeholder="Your friend’s code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        value={field.value}
        error={getErrorText()}
        onChangeText={(text) => {
          request.reset();
          field.onChange(text);
        }}
        onSubmitEditing={() => void submit()}
      />
      {field.value !== '' && (
        <Button
          label="Send request"
          icon={UserPlus}
          variant="light"
          isLoading={request.isPending}
          onPress={() => void submit()}
        />
      )}
    </Column>
  );
}
