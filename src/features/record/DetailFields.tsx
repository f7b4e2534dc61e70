import type { ReactElement } from 'react';
import { View } from 'react-native';

import { bandForHeight, type HeightBand } from '../../domain/bands';
import { parseDecimal } from '../../domain/typedNumber';
import { layout } from '../../ui/layout';
import { TextField } from '../../ui/TextField';
import { RemarkFields } from './RemarkFields';
import type { FormPart } from './useRecordForm';

export function DetailFields({
  values,
  errors,
  change,
  bands,
}: FormPart & { bands: HeightBand[] }): ReactElement {
  function changeHeight(heightM: string): void {
    const height = parseDecimal(heightM);
    const offered = bands.filter(({ retired }) => !retired);
    change(height === null ? { heightM } : { heightM, band: bandForHeight(offered, height) ?? null });
  }

  return (
    <>
      <View style={layout.row}>
        <TextField
          label="Height (m)"
          inputMode="decimal"
          value={values.heightM}
          onChangeText={changeHeight}
          error={errors.heightM}
          containerStyle={layout.fill}
        />
        <TextField
          label="Distance (m)"
          inputMode="decimal"
          value={values.distanceM}
          onChangeText={(distanceM) => change({ distanceM })}
          error={errors.distanceM}
          containerStyle={layout.fill}
        />
      </View>
      <RemarkFields values={values} change={change} />
    </>
  );
}
