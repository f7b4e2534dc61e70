import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProject } from '../../data/useProject';
import { useSaveSettings, useSettings } from '../../data/useSettings';
import { useStoreQuery } from '../../data/useStoreQuery';
import { countOf } from '../../domain/numbers';
import { files } from '../../platform/files';
import { countDrafts } from '../../store/drafts';
import { drafts, surveys } from '../../store/schema';
import { loadSurveysInScope } from '../../store/scope';
import { exportSurveys, type ExportFormat } from '../../transfer/exportSurveys';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { Missing } from '../../ui/Missing';
import { Notice } from '../../ui/Notice';
import { RadioRow } from '../../ui/RadioRow';
import { Screen } from '../../ui/Screen';
import { TaskNotice } from '../../ui/TaskNotice';
import { Hint, Text } from '../../ui/Text';
import { ExportFiles } from './ExportFiles';
import { ScopeChoice } from './ScopeChoice';
import { SensitiveNotice } from './SensitiveNotice';
import { useExport } from './useExport';

const CHOICES = {
  CSV: { formats: ['csv'], hint: 'Tables, for spreadsheets and statistics.' },
  KML: { formats: ['kml'], hint: 'Points, flights and tracks, for Google Earth.' },
  Both: { formats: ['csv', 'kml'], hint: 'CSV and KML.' },
  GeoPackage: { formats: ['gpkg'], hint: 'Records, tracks and the site as layers, for QGIS and ArcGIS.' },
  GeoJSON: { formats: ['geojson'], hint: 'Records, tracks and the site, for web maps and scripts.' },
} satisfies Record<string, { formats: ExportFormat[]; hint: string }>;
type Choice = keyof typeof CHOICES;

export function ExportScreen({
  projectId,
  surveyId: given,
}: {
  projectId: string;
  surveyId?: string;
}): ReactElement {
  const project = useProject(projectId);
  const { csvStyle } = useSettings();
  const saveSettings = useSaveSettings();
  const [surveyId, setSurveyId] = useState(given);
  const [choice, setChoice] = useState<Choice>('CSV');
  const { run, task, nothingMade, fresh, earlier } = useExport(projectId);
  const offered =
    useStoreQuery(['export-scope', projectId], [], (db) => loadSurveysInScope(db, { projectId }), {
      gcTime: 0,
    }).data ?? [];
  const draftCount = useStoreQuery(['draft-count', projectId, surveyId], [surveys, drafts], (db) =>
    countDrafts(db, { projectId, surveyId }),
  ).data;
  if (!project) return <Missing what="project" loading={project === undefined} />;

  const formats: ExportFormat[] = CHOICES[choice].formats;

  return (
    <Screen
      // Back to the top, where the new files are.
      key={fresh[0]?.createdAt}
      title="Export"
      subtitle={project.name}
      back={`/project/${projectId}`}
      footer={
        <View style={[layout.fill, layout.stack]}>
          {nothingMade && <Notice message="Nothing to export: there are no points here yet." />}
          <TaskNotice doing="Writing" task={task} />
          {task.percent === null && (
            <Button
              large
              label="Export"
              onPress={() =>
                run((db, circumstances) =>
                  exportSurveys(db, files, { ...circumstances, project, surveyId, formats }),
                )
              }
            />
          )}
        </View>
      }
    >
      {fresh.length > 0 && <ExportFiles records={fresh} subject={project.name} />}
      {!!draftCount && (
        <Notice
          message={`${countOf(draftCount, 'parked sighting')} will be left out. Open the survey to complete ${draftCount === 1 ? 'it' : 'them'}.`}
        />
      )}
      <SensitiveNotice project={project} surveyId={surveyId} />
      <ScopeChoice surveys={offered} surveyId={surveyId} onChange={setSurveyId} />
      <Card title="Format">
        <ChipRow label="Format">
          {(Object.keys(CHOICES) as Choice[]).map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === choice}
              onPress={() => setChoice(name)}
              style={{ flexGrow: 1, minWidth: 84 }}
            />
          ))}
        </ChipRow>
        <Hint>{CHOICES[choice].hint}</Hint>
        {formats.includes('csv') && (
          <View role="radiogroup" aria-label="Table style">
            <RadioRow
              label="Standard"
              hint="For R, GIS and collision models"
              selected={csvStyle === 'standard'}
              onPress={() => saveSettings({ csvStyle: 'standard' })}
            />
            <RadioRow
              label="Excel"
              hint="Opens by double click, in this device’s number format"
              selected={csvStyle === 'excel'}
              onPress={() => saveSettings({ csvStyle: 'excel' })}
            />
          </View>
        )}
      </Card>
      {earlier.length > 0 && (
        <Text variant="heading" role="heading" aria-level={2}>
          Past exports
        </Text>
      )}
      {earlier.map((record) => (
        <ExportFiles key={record.id} records={[record]} subject={project.name} />
      ))}
    </Screen>
  );
}
