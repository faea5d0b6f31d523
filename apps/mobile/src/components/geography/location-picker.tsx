import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@fitness/domain/common';
import type { MarkerKind } from '@fitness/domain/map';

import { IconButton } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Column } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { LocationPickerSheet } from './location-picker-sheet';
import { LocationPreview } from './location-preview';
import { MARKER_APPEARANCES } from './marker-appearance';

interface LocationPickerProps {
  label: string;
  value: Coordinates | null;
  onChange: (value: Coordinates | null) => void;
  /** Selects the pin. */
  kind?: MarkerKind;
  /** Offers to remove the value. */
  isOptional?: boolean;
  errorMessage?: string;
}

/** A form field that opens a map to choose coordinates. */
export function LocationPicker(props: LocationPickerProps) {
  const { label, value, onChange, kind = 'competition', isOptional, errorMessage } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap={6}>
      {value ? (
        <View>
          <Touchable label={`Change ${label.toLowerCase()}`} onPress={() => setIsOpen(true)}>
            <LocationPreview coordinates={value} kind={kind} />
          </Touchable>
          {isOptional && (
            <IconButton
              label={`Remove ${label.toLowerCase()}`}
              icon={X}
              style={styles.removeButton}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      ) : (
        <ListGroup>
          <ListRow
            title={label}
            subtitle="Choose on the map"
            icon={MapPin}
            iconColor={MARKER_APPEARANCES[kind].color}
            onPress={() => setIsOpen(true)}
          />
        </ListGroup>
      )}
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
      {isOpen && (
        <LocationPickerSheet
          kind={kind}
          initialValue={value}
          onClose={() => setIsOpen(false)}
          onSelect={(coordinates) => {
            onChange(coordinates);
            setIsOpen(false);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  error: { paddingHorizontal: spacing.lg },
});
