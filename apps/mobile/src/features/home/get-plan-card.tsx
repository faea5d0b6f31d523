import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { getWeekStart } from '@fitness/domain/plans';

import { useProfile } from '@/data/hooks';
import { useToday, WeekStrip } from '@/features/plans';
import { TouchableCard } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

const MESSAGE = 'Know what to do each day. It adapts as you get stronger.';

/** `hasPicture` shows a sample week, for a Home that has no week of its own yet. */
export function GetPlanCard({ hasPicture = false }: { hasPicture?: boolean }) {
  const weekStart = getWeekStart(useToday(), useProfile().firstWeekday);
  return (
    <TouchableCard
      label="Get a plan"
      accessibilityHint={MESSAGE}
      onPress={() => router.push('/plan/goal')}
    >
      <Row>
        <Column gap={2} isFlexible>
          <Text variant="heading" color={colors.accent}>
            Get a plan
          </Text>
          <Text variant="caption">{MESSAGE}</Text>
        </Column>
        <ChevronRight size={18} color={colors.textMuted} />
      </Row>
      {hasPicture && (
        <View aria-hidden>
          <WeekStrip
            weekStart={weekStart}
            today={weekStart + 2}
            doneDays={[weekStart]}
            plannedDays={[weekStart + 2, weekStart + 4]}
          />
        </View>
      )}
    </TouchableCard>
  );
}
