import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { containsAbusiveLanguage } from '@fitness/domain/moderation';
import { type Profile, profileSchema } from '@fitness/domain/profile';

const formSchema = profileSchema.refine(
  ({ displayName }) => !containsAbusiveLanguage(displayName),
  { path: ['displayName'] },
);

export function useProfileForm(initialProfile: Profile) {
  return useForm<Profile>({ resolver: zodResolver(formSchema), defaultValues: initialProfile });
}
