import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { useNow } from '../../data/useNow';
import { sumOf } from '../../domain/numbers';
import { fromColumns, speciesId, speciesName, toColumns, type SpeciesRef } from '../../domain/species/ref';
import type { Survey } from '../../domain/survey';
import { blockOf, TALLY_MS, tallyBlocks, type Tally } from '../../domain/tally';
import { formatClock } from '../../domain/time';
import { newId, now } from '../../platform/device';
import { addToTally } from '../../store/watchNotes';
import { IconButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Row, SwitchRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Hint, Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { HistoryRow } from '../backup';
import { SpeciesPicker } from '../species';
import { DoneFooter, type Interruptible } from './footers';

const STEPS = [1, 5, 10, 50, 100];

interface Props extends Interruptible {
  survey: Survey;
  tallies: readonly Tally[];
  /** Those seen here before. */
  offered: readonly SpeciesRef[];
  onClose: () => void;
}

/** Counts of the species that are not timed. During a watch it moves on to each new five minutes by itself. */
export function TallySheet({ survey, tallies, offered, onStartFlight, onClose }: Props): ReactElement {
  const styles = useStyles();
  const blocks = tallyBlocks(survey.periods, useNow());
  const [chosen, setChosen] = useState(survey.status === 'finished' ? 0 : null);
  const [step, setStep] = useState(1);
  const [listed, setListed] = useState(() => [...offered, ...tallies.map(fromColumns)]);
  const [showsHistory, setShowsHistory] = useState(false);
  const { mutate } = useAction(addToTally);
  const index = chosen ?? blocks.length - 1;
  const block = blocks[index] ?? now();
  const isPast = survey.status === 'active' && index < blocks.length - 1;
  const targets = survey.targetSpecies.map(speciesId);
  const species = [...new Map(listed.map((ref) => [speciesId(ref), ref]))].filter(
    ([id]) => !targets.includes(id) || tallies.some((tally) => tally.speciesId === id),
  );
  // Corrected times, or a colleague's file, can bring two into the same five minutes.
  const inBlock = tallies.filter((tally) => blockOf(tally, blocks) === index);
  const talliesOf = (id: string): Tally[] => inBlock.filter((tally) => tally.speciesId === id);
  const move = (by: number): void => setChosen(index + by === blocks.length - 1 ? null : index + by);

  function add(ref: SpeciesRef, count: number): void {
    const { at, offsetMin } = talliesOf(speciesId(ref))[0] ?? block;
    mutate({ id: newId(), surveyId: survey.id, at, offsetMin, ...toColumns(ref), count });
  }

  return (
    <Sheet
      title="Tally"
      onClose={onClose}
      footer={<DoneFooter onStartFlight={onStartFlight} onClose={onClose} />}
    >
      <View style={layout.centredRow}>
        <IconButton icon="back" label="Earlier" disabled={index === 0} onPress={() => move(-1)} />
        <View style={[styles.span, isPast && styles.past]}>
          <Text variant="figure">{`${formatClock(block)} – ${formatClock({ ...block, at: block.at + TALLY_MS })}`}</Text>
          {isPast && <Text variant="caption">An earlier count</Text>}
        </View>
        <IconButton
          icon="forward"
          label="Later"
          disabled={index === blocks.length - 1}
          onPress={() => move(1)}
        />
      </View>
      {species.length === 0 && (
        <Hint>Tallies are for species that are not timed. Find one below; after that it takes one tap.</Hint>
      )}
      {species.map(([id, ref]) => (
        <View key={id} style={layout.centredRow}>
          <IconButton
            icon="minus"
            label={`Fewer ${speciesName(ref)}`}
            disabled={talliesOf(id).length === 0}
            onPress={() => add(ref, -step)}
          />
          <Row
            label={speciesName(ref)}
            trailing={
              <>
                <Text variant="figure">{sumOf(talliesOf(id), ({ count }) => count)}</Text>
                <Icon name="plus" tone="action" />
              </>
            }
            onPress={() => add(ref, step)}
            style={styles.counter}
          />
        </View>
      ))}
      <Choices label="Birds for each tap" options={STEPS} value={step} onChange={setStep} />
      <SpeciesPicker
        onPick={(ref) => {
          setListed([...listed, ref]);
          add(ref, step);
        }}
      />
      {/* Only when asked for: a row that came with the first tap would move the buttons under the finger. */}
      {survey.status === 'finished' && (
        <SwitchRow label="Show the history" value={showsHistory} onChange={setShowsHistory} />
      )}
      {showsHistory &&
        inBlock.map((tally) => (
          <HistoryRow key={tally.id} recordId={tally.id} label={`History of ${speciesName(tally)}`} />
        ))}
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  span: { flex: 1, alignItems: 'center', borderRadius: radius.control },
  past: { backgroundColor: theme.warningGround },
  counter: {
    flex: 1,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: theme.outline,
  },
}));
