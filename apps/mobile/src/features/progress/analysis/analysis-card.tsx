import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import type { Analysis } from '@fitness/domain/analysis';

import { Card } from '@/ui/card';
import { formatPastDate } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { AnalysisText } from './analysis-text';

export function AnalysisCard({
  analysis,
  children,
}: {
  analysis: Analysis | null;
  children?: ReactNode;
}) {
  return (
    <Card>
      <Row gap={spacing.sm}>
        <Sparkles size={16} color={colors.analysis} />
        <Text variant="label" color={colors.analysis} style={{ flexShrink: 1 }}>
          {analysis ? `Analysis · ${formatPastDate(new Date(analysis.createdAt))}` : 'Analysis'}
        </Text>
      </Row>
      {analysis ? (
        <AnalysisText text={analysis.text} />
      ) : (
        <Text color={colors.textMuted}>
          See how this week compares with the last, and the one thing to do next.
        </Text>
      )}
      {children}
    </Card>
  );
}
