import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';

import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { PreviewRow } from '@/ui/preview-shapes';
import { colors } from '@/ui/tokens';

/** Two friends without names, for the empty state. */
export function FriendsPreview() {
  return (
    <Card>
      {[colors.rest, colors.game].map((color) => (
        <PreviewRow
          key={color}
          leading={<IconTile icon={User} color={color} />}
          trailing={<Trophy size={20} color={colors.accent} />}
        />
      ))}
    </Card>
  );
}
