import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {FINE_STEP_METERS} from 'components/NudgePad/useNudges';
import {SegmentedControl} from 'components/SegmentedControl';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import styles from './styles';

const COARSE_STEP_METERS = 0.2;

interface Props {
  stepMeters: number;
  onChange: (stepMeters: number) => void;
}

function formatStep(stepMeters: number): string {
  return getText('units.centimeters', {value: 100 * stepMeters});
}

/** A narrow screen has room for only one button, which toggles the step. */
export function StepControl({stepMeters, onChange}: Props): ReactElement {
  const label = getText('nudge.step');
  return useScreenLayout().isNarrow ? (
    <Button
      variant="pill"
      label={formatStep(stepMeters)}
      aria-label={`${label}, ${formatStep(stepMeters)}`}
      onPress={() =>
        onChange(
          stepMeters === FINE_STEP_METERS
            ? COARSE_STEP_METERS
            : FINE_STEP_METERS,
        )
      }
    />
  ) : (
    <SegmentedControl
      label={label}
      segments={[FINE_STEP_METERS, COARSE_STEP_METERS].map(value => ({
        value,
        label: formatStep(value),
      }))}
      value={stepMeters}
      style={styles.stepControl}
      onChange={onChange}
    />
  );
}
