import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {CardTitle} from 'components/Card/CardTitle';
import {IconButton} from 'components/IconButton';
import {Note} from 'components/Note';
import {OutcomeChart} from 'components/OutcomeChart';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {formatPercentage} from 'formatters/number';
import {formatEstimateCaption} from 'formatters/shot';
import {getText} from 'i18n';
import type {AnalysisViewModel} from '../useAnalysisViewModel';
import styles from './styles';
import {
  useSuggestionsViewModel,
  type SuggestionItem,
} from './useSuggestionsViewModel';

function SuggestionRow({
  item,
  insertButton,
}: {
  item: SuggestionItem;
  insertButton: ReactElement | false;
}): ReactElement {
  const percentage = formatPercentage(item.distribution.successRate);
  return (
    <View style={[styles.row, item.isSelected && styles.selectedRow]}>
      <Touchable
        aria-label={[
          item.label,
          item.name,
          item.summary,
          getText('odds.successRate', {percentage}),
        ].join(', ')}
        aria-selected={item.isSelected}
        style={styles.body}
        onPress={item.showSuggestion}>
        <Text variant="heading" color="muted" style={styles.letter}>
          {item.letter}
        </Text>
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <Text variant="strong">{item.name}</Text>
            <Text variant="strong" color="highlight">
              {percentage}
            </Text>
          </View>
          <Text variant="caption" color="muted">
            {item.summary}
          </Text>
        </View>
      </Touchable>
      {insertButton}
    </View>
  );
}

interface Props {
  analysis: AnalysisViewModel;
  isVisible: boolean;
}

/** Stays mounted while hidden, so that a finished search is not repeated. */
export function SuggestionsPanel({
  analysis,
  isVisible,
}: Props): ReactElement | null {
  const {items, progress, emptyMessage, notes, canInsert} =
    useSuggestionsViewModel(analysis, isVisible);
  if (!isVisible) {
    return null;
  }
  if (emptyMessage !== null) {
    return (
      <Card>
        <Text color="muted">{emptyMessage}</Text>
      </Card>
    );
  }

  const selectedItem = items.find(item => item.isSelected);
  return (
    <>
      {items.length === 0 && (
        <Card>
          <ProgressBar label={getText('ideas.computing')} fraction={progress} />
        </Card>
      )}
      {items.map(item => (
        <SuggestionRow
          key={item.letter}
          item={item}
          insertButton={
            analysis.isEditable && (
              <IconButton
                icon="playlist-plus"
                label={getText('ideas.insert', {letter: item.letter})}
                disabled={!canInsert}
                onPress={item.insertCall}
              />
            )
          }
        />
      ))}
      {notes.map(note => (
        <Note key={note} text={note} />
      ))}
      {selectedItem && (
        <Card>
          <CardTitle
            title={selectedItem.label}
            caption={formatEstimateCaption(analysis.skillLevel)}
          />
          <OutcomeChart progress={1} result={selectedItem.distribution} />
        </Card>
      )}
    </>
  );
}
