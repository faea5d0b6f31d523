import SearchX from 'lucide-react-native/icons/search-x';

import type { NotFoundContent } from '@/ui/record-loader';
import { colors } from '@/ui/tokens';

export const COMPETITION_NOT_FOUND: NotFoundContent = {
  icon: SearchX,
  color: colors.textMuted,
  title: 'Not available',
  message: 'This competition was removed, or it is open to invited people only.',
};
