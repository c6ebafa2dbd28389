import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {SheetDiagram} from 'components/SheetDiagram';
import {SheetFrame} from 'components/SheetDiagram/SheetFrame';
import {HOUSE_REGION} from 'components/SheetDiagram/regions';
import type {SheetStone} from 'domain/types';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import styles from './styles';

const ILLUSTRATION_STONES: SheetStone[] = [
  {id: 'red', color: 'red', x: 0.22, y: 0.26},
  {id: 'yellow', color: 'yellow', x: -0.9, y: 0.9},
];

export function EmptyBook({onBrowse}: {onBrowse: () => void}): ReactElement {
  const {isShort} = useScreenLayout();
  const illustration = (
    <SheetFrame
      region={HOUSE_REGION}
      style={[styles.illustration, isShort && styles.smallIllustration]}>
      {viewport => (
        <SheetDiagram
          viewport={viewport}
          stones={ILLUSTRATION_STONES}
          minStoneRadius={viewport.width / 16}
        />
      )}
    </SheetFrame>
  );
  return (
    <EmptyState
      illustration={illustration}
      title={getText('situationList.emptyTitle')}
      message={getText('situationList.emptyMessage')}>
      <Button
        variant="pill"
        icon="school-outline"
        label={getText('playbook.browse')}
        onPress={onBrowse}
      />
    </EmptyState>
  );
}
