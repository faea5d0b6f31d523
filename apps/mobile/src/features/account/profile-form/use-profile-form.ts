import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { type Profile, profileSchema } from '@fitness/domain/profile';

export function useProfileForm(initialProfile: Profile) {
  return useForm<Profile>({ resolver: zodResolver(profileSchema), defaultValues: initialProfile });
}
