import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {getText} from 'i18n';
import {IconButton} from '../IconButton';
import styles from './styles';

interface ControlsProps {
  leading?: ReactNode;
  children: ReactNode;
}

/** Floats buttons over the bottom corners of its parent. */
export function DiagramControls({
  leading,
  children,
}: ControlsProps): ReactElement {
  return (
    <View pointerEvents="box-none" style={styles.controls}>
      <View>{leading}</View>
      {children}
    </View>
  );
}

interface ExpandButtonProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function ExpandButton({
  isExpanded,
  onChange,
}: ExpandButtonProps): ReactElement {
  return (
    <IconButton
      variant="filled"
      icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
      label={getText(
        isExpanded ? 'common.collapseDiagram' : 'common.expandDiagram',
      )}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
