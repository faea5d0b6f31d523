import { StyleSheet } from 'react-native';

import { useProfile } from '@/data/hooks';
import { CompetitionTile } from '@/features/competitions/competition-tile';
import { ChipRow } from '@/ui/chip';
import { SectionHeader } from '@/ui/section-header';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useNow } from '@/utilities/use-now';
import { createSettings } from './initial-values';
import { listTemplates } from './templates';
import type { SettingsFieldsProps } from './use-competition-form';

/** A tap fills in the title, rules and period, and keeps the audience and the place. */
export function TemplateRow({ settings, onChange }: SettingsFieldsProps) {
  const { distanceUnit } = useProfile();
  const now = useNow();
  const { visibility, location } = settings;
  return (
    <>
      <SectionHeader title="Start from a template" />
      <ChipRow>
        {listTemplates(distanceUnit).map((template) => {
          const templateSettings = createSettings(now, template);
          const { title, scoring } = templateSettings;
          const caption = `${scoring === 'total' ? 'Total' : 'Best'} · ${template.durationDays} days`;
          return (
            <Touchable
              key={title}
              label={`${title}, ${caption}`}
              onPress={() => onChange({ ...templateSettings, visibility, location })}
              style={[styles.card, settings.title === title && styles.selected]}
            >
              <CompetitionTile rules={templateSettings} />
              <Column gap={0}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="caption">{caption}</Text>
              </Column>
            </Touchable>
          );
        })}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: 132,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
});
