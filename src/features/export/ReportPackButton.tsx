import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { Project } from '../../domain/project';
import { speciesName } from '../../domain/species/ref';
import { files } from '../../platform/files';
import { exportPack } from '../../transfer/exportPack';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { RadioRow } from '../../ui/RadioRow';
import { Sheet } from '../../ui/Sheet';
import { TaskNotice } from '../../ui/TaskNotice';
import { Hint, Text } from '../../ui/Text';
import { ExportFiles } from './ExportFiles';
import { useExport } from './useExport';

/** It starts at the public copy each time. */
function CopySheet({
  project,
  onChoose,
  onClose,
}: {
  project: Project;
  onChoose: (confidential: boolean) => void;
  onClose: () => void;
}): ReactElement {
  const [confidential, setConfidential] = useState(false);
  return (
    <Sheet
      title="Which copy?"
      onClose={onClose}
      footer={<Button large label="Export" style={layout.fill} onPress={() => onChoose(confidential)} />}
    >
      <Text>{`Marked as sensitive: ${project.sensitiveSpecies.map(speciesName).join(', ')}.`}</Text>
      <View role="radiogroup" aria-label="Copy">
        <RadioRow
          label="Public copy"
          hint="Has every total and estimate, but not where or when these were seen, nor any notes"
          selected={!confidential}
          onPress={() => setConfidential(false)}
        />
        <RadioRow
          label="Confidential copy"
          hint="Has everything, and is labelled so. Not for publication"
          selected={confidential}
          onPress={() => setConfidential(true)}
        />
      </View>
    </Sheet>
  );
}

/** The main action of the Results tab. It fills a footer. */
export function ReportPackButton({ project }: { project: Project }): ReactElement {
  const { run, task, nothingMade, fresh, forget } = useExport(project.id);
  const [choosing, setChoosing] = useState(false);

  function write(confidential: boolean): void {
    setChoosing(false);
    run((db, circumstances) =>
      exportPack(db, files, { ...circumstances, project, confidential, slowEngine: Platform.OS !== 'web' }),
    );
  }

  return (
    <View style={[layout.fill, layout.stack]}>
      {nothingMade && <Notice message="Nothing to export: there are no surveys yet." />}
      <TaskNotice doing="Writing the report pack" task={task} />
      {task.percent === null && (
        <Button
          large
          label="Export report pack"
          onPress={() => (project.sensitiveSpecies.length > 0 ? setChoosing(true) : write(false))}
        />
      )}
      {choosing && <CopySheet project={project} onChoose={write} onClose={() => setChoosing(false)} />}
      {fresh.length > 0 && (
        <Sheet title="The report pack is ready" onClose={forget}>
          <ExportFiles records={fresh} subject={project.name} />
          <Hint>
            Unzip it, and open the report in a browser to read or print it. The pack stays under Export, with
            the past exports.
          </Hint>
        </Sheet>
      )}
    </View>
  );
}
