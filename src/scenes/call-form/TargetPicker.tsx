import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Button} from 'components/Button';
import {NudgePad} from 'components/NudgePad';
import {Field} from 'components/Field';
import {IconButton} from 'components/IconButton';
import {SheetDiagram} from 'components/SheetDiagram';
import {SheetFrame} from 'components/SheetDiagram/SheetFrame';
import {TargetMarker} from 'components/SheetDiagram/TargetMarker';
import {
  convertToSheet,
  getEnclosingRegion,
} from 'components/SheetDiagram/viewport';
import {getTarget} from 'domain/calls';
import {HOG_LINE_Y, isInPlay, type Point} from 'domain/sheet';
import type {CallDetails, SheetStone} from 'domain/types';
import {getText} from 'i18n';
import styles from './styles';

interface Props {
  stones: SheetStone[];
  call: CallDetails;
  onChange: (target: Point | null) => void;
}

export function TargetPicker({stones, call, onChange}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const target = getTarget(call);
  const region = getEnclosingRegion(
    isExpanded
      ? [{x: 0, y: HOG_LINE_Y}]
      : [...stones.filter(isInPlay), ...(target ? [target] : [])],
  );
  return (
    <>
      <Field label={getText('callForm.target')} style={styles.picker}>
        <SheetFrame
          testID="target-picker"
          region={region}
          style={[styles.diagram, isExpanded && styles.expandedDiagram]}>
          {viewport => (
            <GestureDetector
              touchAction="pan-y"
              gesture={Gesture.Tap()
                .runOnJS(true)
                .onEnd(event => onChange(convertToSheet(viewport, event)))}>
              <View collapsable={false}>
                <SheetDiagram viewport={viewport} stones={stones}>
                  {target && (
                    <TargetMarker
                      viewport={viewport}
                      target={target}
                      color={call.thrower}
                    />
                  )}
                </SheetDiagram>
              </View>
            </GestureDetector>
          )}
        </SheetFrame>
        <View pointerEvents="box-none" style={styles.pickerButtons}>
          <IconButton
            variant="filled"
            icon="map-marker-off-outline"
            label={getText('callForm.clearTarget')}
            disabled={!target}
            onPress={() => onChange(null)}
          />
          <IconButton
            variant="filled"
            icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
            label={getText(
              isExpanded ? 'callForm.collapse' : 'callForm.expand',
            )}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      </Field>
      {target ? (
        <NudgePad position={target} stepMeters={0.05} onNudge={onChange} />
      ) : (
        <Button
          icon="crosshairs"
          label={getText('callForm.setTarget')}
          onPress={() => onChange({x: 0, y: 0})}
        />
      )}
    </>
  );
}
