import type { ReactElement } from 'react';
import { z } from 'zod';

import { useAction } from '../../data/useAction';
import type { Period, Survey } from '../../domain/survey';
import { stretchesSchema, toStretch } from '../../domain/timesForm';
import { now, offsetAt } from '../../platform/device';
import { correctTimes } from '../../store/surveyTimes';
import { FormSheet } from '../../ui/FormSheet';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { StretchFields } from './StretchFields';

export function TimesSheet({ survey, onClose }: { survey: Survey; onClose: () => void }): ReactElement {
  const save = useAction((db, periods: Period[]) => correctTimes(db, survey.id, periods, now().at)).mutate;
  const form = useSchemaForm(
    z.object({ stretches: stretchesSchema(now().at, offsetAt) }),
    { stretches: survey.periods.map(toStretch) },
    ({ stretches }) => save(stretches, { onSuccess: onClose }),
  );
  return (
    <FormSheet title="Times" form={form} onClose={onClose}>
      <StretchFields form={form} />
    </FormSheet>
  );
}
