import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Svg, { Circle, Path } from 'react-native-svg';

import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { PREVIEW_TILE_SIZE, PreviewRow } from '@/ui/preview-shapes';
import { colors } from '@/ui/tokens';

/** An event and its course without details, for the empty state. */
export function EventsPreview() {
  return (
    <Card>
      <PreviewRow
        leading={<IconTile icon={CalendarDays} color={colors.running} size={PREVIEW_TILE_SIZE} />}
        trailing={
          <Svg width={84} height={PREVIEW_TILE_SIZE}>
            <Path
              d="M6 36C16 6 28 6 36 22S58 44 78 8"
              fill="none"
              stroke={colors.running}
              strokeWidth={3}
            />
            <Circle cx={6} cy={36} r={5} fill={colors.accent} />
            <Circle cx={78} cy={8} r={5} fill={colors.text} />
          </Svg>
        }
      />
    </Card>
  );
}
