import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useSettings } from '../../data/useSettings';
import {
  bearingDeg,
  distanceM,
  formatLength,
  formatPosition,
  positionAt,
  type Position,
} from '../../domain/geo';
import { numberText } from '../../domain/numbers';
import { coordinatesSchema, observerOf, placeByHand, sightLineSchema } from '../../domain/place';
import { PlacePicker } from '../../map/PlacePicker';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { FieldError, TextField } from '../../ui/TextField';
import { radius, space } from '../../ui/theme';
import { PointPhone } from './PointPhone';
import type { FormPart } from './useRecordForm';

const FIELDS = {
  Bearing: [
    ['bearingDeg', 'Bearing (°)'],
    ['rangeM', 'Distance to bird (m)'],
  ],
  Map: [],
  Coordinates: [
    ['lat', 'Latitude (°)'],
    ['lon', 'Longitude (°)'],
  ],
} as const;

type Method = keyof typeof FIELDS;

/** Puts the point where the bird was. The observer's own position is kept beside it. */
export function PlaceSheet({ values, change, onClose }: FormPart & { onClose: () => void }): ReactElement {
  const { place } = values;
  const { onlineTiles } = useSettings();
  // A doubtful fix is no base for a bearing or a distance.
  const observer = values.fixWarning ? null : observerOf(place);
  const methods = (Object.keys(FIELDS) as Method[]).filter((name) => observer || name !== 'Bearing');
  const [method, setMethod] = useState<Method>(observer ? 'Bearing' : place ? 'Map' : 'Coordinates');
  const [onMap, setOnMap] = useState<Position | null>(place);
  const [typed, setTyped] = useState({ bearingDeg: '', rangeM: '', lat: '', lon: '' });
  const [attempted, setAttempted] = useState(false);

  const schema =
    method === 'Bearing' && observer
      ? sightLineSchema.transform((line) => positionAt(observer, line.bearingDeg, line.rangeM))
      : coordinatesSchema;
  const parsed = schema.safeParse(typed);
  const errors: Record<string, string[] | undefined> =
    attempted && parsed.error ? z.flattenError(parsed.error).fieldErrors : {};
  const bird = method === 'Map' ? onMap : parsed.data;

  function apply(): void {
    if (!bird) return setAttempted(true);
    const placed = placeByHand(bird, observer);
    change({
      place: placed.place,
      fixWarning: null,
      distanceM: observer ? numberText(placed.distanceM) : values.distanceM,
    });
    onClose();
  }

  return (
    <Sheet
      title="Where was the bird?"
      onClose={onClose}
      footer={<Button large label="Place here" onPress={apply} style={styles.fill} />}
    >
      <ChipRow label="Way to place it">
        {methods.map((name) => (
          <Chip key={name} label={name} selected={name === method} onPress={() => setMethod(name)} />
        ))}
      </ChipRow>
      {method === 'Map' && (
        <View style={styles.map}>
          <PlacePicker onlineTiles={onlineTiles} centre={onMap} observer={observer} onMove={setOnMap} />
        </View>
      )}
      <View style={styles.row}>
        {FIELDS[method].map(([name, label]) => (
          <TextField
            key={name}
            label={label}
            // The decimal pads have no minus sign.
            keyboardType={method === 'Coordinates' ? 'numbers-and-punctuation' : 'decimal-pad'}
            value={typed[name]}
            onChangeText={(text) => setTyped({ ...typed, [name]: text })}
            error={errors[name]?.[0]}
            containerStyle={styles.fill}
          />
        ))}
      </View>
      {method === 'Bearing' && (
        <PointPhone onPoint={(deg) => setTyped({ ...typed, bearingDeg: String(Math.round(deg) % 360) })} />
      )}
      {method === 'Map' && attempted && !bird && (
        <FieldError message="Drag the map until the cross is on the bird." />
      )}
      <Text variant="small" tone="muted">
        {bird ? describe(bird, observer) : HINTS[method]}
      </Text>
    </Sheet>
  );
}

const HINTS: Record<Method, string> = {
  Bearing: 'From where you stood, by true north.',
  Map: 'The point goes under the cross.',
  Coordinates: 'WGS84 decimal degrees. South and west take a minus sign.',
};

function describe(bird: Position, observer: Position | null): string {
  const position = formatPosition(bird);
  return observer
    ? `${position} · ${formatLength(distanceM(observer, bird))} at ${bearingDeg(observer, bird)}°`
    : position;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: space.sm },
  map: { height: 300, borderRadius: radius.card, overflow: 'hidden' },
});
