import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRange, ZONE_COLOURS, zoneOf } from '../../domain/bands';
import { snapDirection } from '../../domain/direction';
import type { ChosenBand } from '../../domain/draft';
import { BEHAVIOURS, type Behaviour } from '../../domain/observation';
import type { Project } from '../../domain/project';
import { bandChoices, sameBand } from '../../domain/recordForm';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { RadioRow } from '../../ui/RadioRow';
import { FieldError } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { PointPhone } from '../location';
import { DirectionDial } from './DirectionDial';
import type { FormPart } from './useRecordForm';

interface Props extends FormPart {
  project: Project;
  /** The band that the record had when the form opened. */
  keptBand: ChosenBand | null;
  onMore: () => void;
}

export function FlightFields({ values, errors, change, project, keptBand, onMore }: Props): ReactElement {
  const chooseBehaviour = (behaviour: Behaviour): void =>
    change(behaviour === 'perched' ? { behaviour, directionDeg: null } : { behaviour });

  return (
    <>
      <View style={styles.row}>
        <DirectionDial value={values.directionDeg} onChange={(directionDeg) => change({ directionDeg })} />
        <View role="radiogroup" aria-label="Height band" style={styles.bands}>
          {bandChoices(project.bands, keptBand).map((band) => (
            <RadioRow
              key={`${band.id} ${formatRange(band)}`}
              label={band.label}
              detail={band.label === formatRange(band) ? undefined : formatRange(band)}
              colour={ZONE_COLOURS[zoneOf(band, project)]}
              selected={sameBand(band, values.band)}
              onPress={() => change({ band })}
            />
          ))}
        </View>
      </View>
      <FieldError message={errors.directionDeg} />
      <ChipRow label="Behaviour">
        {BEHAVIOURS.map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === values.behaviour}
            onPress={() => chooseBehaviour(name)}
          />
        ))}
        <PointPhone onPoint={(deg) => change({ directionDeg: snapDirection(deg) })} />
        <Button kind="plain" icon="down" label="More" onPress={onMore} />
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  bands: { flex: 1, gap: 2 },
});
