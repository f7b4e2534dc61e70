import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { useScene } from '../../data/useSite';
import {
  bearingDeg,
  distanceM,
  formatLength,
  formatPosition,
  positionAt,
  type Position,
} from '../../domain/geo';
import { formatInGrid, gridOf } from '../../domain/grids';
import { coordinatesSchema, gridSchema, sightLineSchema } from '../../domain/placeForms';
import type { Project } from '../../domain/project';
import { FAR_M } from '../../domain/site';
import { PlacePicker } from '../../map/PlacePicker';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { confirmDiscard } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { FieldError, TextField } from '../../ui/TextField';
import { PointPhone } from '../location';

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
  Grid: [
    ['easting', 'Easting (m)'],
    ['northing', 'Northing (m)'],
  ],
} as const;

type Method = keyof typeof FIELDS;

interface Props {
  title: string;
  project: Project;
  position: Position | null;
  /** From where a bearing can be taken. */
  observer?: Position | null;
  onPlace: (position: Position) => void;
  onClose: () => void;
}

/** Asks for a position: on the map, by bearing and distance, or typed. */
export function PlaceSheet({
  title,
  project,
  position,
  observer = null,
  onPlace,
  onClose,
}: Props): ReactElement {
  const scene = useScene(project);
  const grid = gridOf(project.gridEpsg);
  const schemas: Record<Method, z.ZodType<Position> | null | undefined> = {
    Bearing:
      observer && sightLineSchema.transform((line) => positionAt(observer, line.bearingDeg, line.rangeM)),
    Map: null,
    Coordinates: coordinatesSchema,
    Grid: grid && gridSchema(grid),
  };
  const methods = (Object.keys(FIELDS) as Method[]).filter((name) => name === 'Map' || schemas[name]);
  const [method, setMethod] = useState<Method>(
    observer ? 'Bearing' : position ? 'Map' : grid ? 'Grid' : 'Coordinates',
  );
  const [onMap, setOnMap] = useState(position);
  const [typed, setTyped] = useState({
    bearingDeg: '',
    rangeM: '',
    lat: '',
    lon: '',
    easting: '',
    northing: '',
  });
  const [attempted, setAttempted] = useState(false);

  const parsed = schemas[method]?.safeParse(typed);
  const errors: Record<string, string[] | undefined> =
    attempted && parsed?.error ? z.flattenError(parsed.error).fieldErrors : {};
  const chosen = parsed ? parsed.data : onMap;
  const hints: Record<Method, string | undefined> = {
    Bearing: 'From where you stood, by true north.',
    Map: 'The point goes under the cross.',
    Coordinates: 'WGS84 decimal degrees. South and west take a minus sign.',
    Grid: grid?.name,
  };
  const facts = chosen && [
    formatPosition(chosen),
    grid && formatInGrid(chosen, grid),
    observer && `${formatLength(distanceM(observer, chosen))} at ${bearingDeg(observer, chosen)}°`,
  ];

  const known = scene?.extent[0] ?? observer;
  const awayM = chosen && known ? distanceM(chosen, known) : 0;

  function switchTo(next: Method): void {
    setOnMap(chosen ?? onMap);
    setAttempted(false);
    setMethod(next);
  }

  async function leave(): Promise<void> {
    if (!Object.values(typed).some(Boolean) || (await confirmDiscard())) onClose();
  }

  function apply(): void {
    if (!chosen) return setAttempted(true);
    onPlace(chosen);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={leave}
      footer={<Button large label="Place here" onPress={apply} style={layout.fill} />}
    >
      <Choices hideLabel label="Way to place it" options={methods} value={method} onChange={switchTo} />
      {method === 'Map' && (
        <View style={layout.inset}>
          {scene && <PlacePicker scene={scene} centre={onMap} observer={observer} onMove={setOnMap} />}
        </View>
      )}
      <View style={layout.row}>
        {FIELDS[method].map(([name, label]) => (
          <TextField
            key={name}
            label={label}
            // The decimal pads have no minus sign.
            keyboardType={method === 'Coordinates' ? 'numbers-and-punctuation' : 'decimal-pad'}
            value={typed[name]}
            onChangeText={(text) => setTyped({ ...typed, [name]: text })}
            error={errors[name]?.[0]}
            containerStyle={layout.fill}
          />
        ))}
      </View>
      {method === 'Bearing' && (
        <PointPhone onPoint={(deg) => setTyped({ ...typed, bearingDeg: String(Math.round(deg) % 360) })} />
      )}
      {method === 'Map' && attempted && !chosen && (
        <FieldError message="Drag the map until the cross is on the spot." />
      )}
      {awayM > FAR_M && (
        <Notice message={`That is ${formatLength(awayM)} from the site. Check the digits and signs.`} />
      )}
      <Hint>{facts?.filter(Boolean).join(' · ') ?? hints[method]}</Hint>
    </Sheet>
  );
}
