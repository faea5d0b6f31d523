import type { Profile } from '@fitness/domain/profile';

import { useStoreWrite } from '@/components/sync';
import { useProfile } from '@/data/hooks';
import { Card } from '@/ui/card';
import { type Option, SegmentedControl } from '@/ui/segmented-control';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

type UnitField = 'weightUnit' | 'distanceUnit' | 'firstWeekday';

interface UnitRowProps<Field extends UnitField> {
  field: Field;
  label: string;
  options: Option<Profile[Field]>[];
}

function UnitRow<Field extends UnitField>({ field, label, options }: UnitRowProps<Field>) {
  const writeToStore = useStoreWrite();
  const profile = useProfile();
  return (
    <Row>
      <Text variant="bodyStrong" style={{ flex: 1 }}>
        {label}
      </Text>
      <Column style={{ width: 140 }}>
        <SegmentedControl
          label={label}
          options={options}
          value={profile[field]}
          onChange={(value) =>
            writeToStore((store) => store.save('profiles', { ...profile, [field]: value }))
          }
          isOnSurface
        />
      </Column>
    </Row>
  );
}

export function UnitSettings() {
  return (
    <Card style={{ gap: spacing.sm, paddingVertical: spacing.md }}>
      <UnitRow
        field="weightUnit"
        label="Weight"
        options={[
          { value: 'kg', label: 'kg' },
          { value: 'lb', label: 'lb' },
        ]}
      />
      <UnitRow
        field="distanceUnit"
        label="Distance"
        options={[
          { value: 'km', label: 'km' },
          { value: 'mi', label: 'mi' },
        ]}
      />
      <UnitRow
        field="firstWeekday"
        label="Week starts"
        options={[
          { value: 'monday', label: 'Mon' },
          { value: 'sunday', label: 'Sun' },
        ]}
      />
    </Card>
  );
}
