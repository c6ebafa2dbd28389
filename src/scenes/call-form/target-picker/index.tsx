import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CountBadge} from 'components/Badge/CountBadge';
import {Button} from 'components/Button';
import {Field} from 'components/Field';
import {IconButton} from 'components/IconButton';
import {Note} from 'components/Note';
import {NudgePad} from 'components/NudgePad';
import {
  DiagramControls,
  ExpandButton,
} from 'components/SheetDiagram/DiagramControls';
import {SheetFrame} from 'components/SheetDiagram/SheetFrame';
import {Text} from 'components/Text';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import styles from './styles';
import {TargetDiagram} from './TargetDiagram';
import {useTargetViewModel, type TargetPickerProps} from './useTargetViewModel';

export function TargetPicker(props: TargetPickerProps): ReactElement {
  const viewModel = useTargetViewModel(props);
  const {target, isExpanded, suggestedPurpose, setTarget} = viewModel;
  const {isSplit} = useScreenLayout();
  const stackedStyle = isExpanded ? styles.expandedDiagram : styles.diagram;

  const result = (
    <View accessible style={styles.result}>
      <Text variant="caption" color="muted">
        {getText(target ? 'shot.estimate' : 'analysis.countNow')}
      </Text>
      <CountBadge count={viewModel.count} />
    </View>
  );
  const targetButton = target ? (
    <IconButton
      variant="filled"
      icon="map-marker-off-outline"
      label={getText('callForm.clearTarget')}
      onPress={() => setTarget(null)}
    />
  ) : (
    <IconButton
      variant="filled"
      icon="map-marker-plus-outline"
      label={getText('callForm.setTarget')}
      onPress={() => setTarget({x: 0, y: 0})}
    />
  );

  return (
    <>
      <Field
        label={getText('callForm.target')}
        accessory={result}
        style={isSplit && styles.fillingDiagram}>
        <SheetFrame
          testID="target-picker"
          region={viewModel.region}
          style={isSplit ? styles.fillingDiagram : stackedStyle}>
          {viewport => (
            <TargetDiagram viewport={viewport} viewModel={viewModel} />
          )}
        </SheetFrame>
        <DiagramControls leading={targetButton}>
          <ExpandButton
            isExpanded={isExpanded}
            onChange={viewModel.setIsExpanded}
          />
        </DiagramControls>
      </Field>

      <View style={isSplit ? styles.reservedDetails : styles.details}>
        {target && (
          <View style={styles.actions}>
            {/* Not stretched, so the arrows stay under the finger when the purpose beside them changes. */}
            <View>
              <NudgePad
                position={target}
                stepMeters={viewModel.nudgeStepMeters}
                onNudge={setTarget}
              />
            </View>
            {suggestedPurpose !== null && (
              <Button
                variant="pill"
                icon="text-box-plus-outline"
                label={suggestedPurpose}
                aria-label={getText('callForm.usePurpose', {
                  purpose: suggestedPurpose,
                })}
                style={styles.purposeButton}
                onPress={viewModel.applySuggestedPurpose}
              />
            )}
          </View>
        )}
        {viewModel.notes.map(note => (
          <Note key={note.text} {...note} />
        ))}
      </View>
    </>
  );
}
