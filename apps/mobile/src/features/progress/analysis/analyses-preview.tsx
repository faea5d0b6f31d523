import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { PreviewLine, PreviewRow } from '@/ui/preview-shapes';
import { Row } from '@/ui/stack';
import { colors, spacing } from '@/ui/tokens';

/** An analysis without its text, for the empty state. */
export function AnalysesPreview() {
  return (
    <Card>
      <Row gap={spacing.sm}>
        <Sparkles size={16} color={colors.analysis} />
        <PreviewLine width="35%" color={colors.analysis} />
      </Row>
      <PreviewRow leading={<IconTile icon={TrendingUp} color={colors.analysis} />} />
      <PreviewRow leading={<IconTile icon={Target} />} />
    </Card>
  );
}
