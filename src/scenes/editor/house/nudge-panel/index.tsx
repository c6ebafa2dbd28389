import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {useAnnouncement} from 'components/hooks/useAnnouncement';
import {IconButton} from 'components/IconButton';
import {NudgePad} from 'components/NudgePad';
import {FINE_STEP_METERS} from 'components/NudgePad/useNudges';
import {StoneGlyph} from 'components/Stone/StoneGlyph';
import {Text} from 'components/Text';
import type {Stone} from 'domain/types';
import {formatButtonDistance, formatZone} from 'formatters/stone';
import {getText} from 'i18n';
import type {StoneActions} from '../useStoneActions';
import {CoordinateField} from './CoordinateField';
import {StepControl} from './StepControl';
import styles from './styles';

interface Props {
  stone: Stone;
  actions: StoneActions;
}

export function NudgePanel({stone, actions}: Props): ReactElement {
  const [stepMeters, setStepMeters] = useState<number>(FINE_STEP_METERS);
  useAnnouncement(formatButtonDistance(stone));
  return (
    <Card style={styles.panel}>
      <View style={styles.header}>
        <View accessible style={styles.description}>
          <StoneGlyph color={stone.color} size={26} />
          <View style={styles.texts}>
            <Text variant="strong">{formatZone(stone)}</Text>
            <Text variant="caption" color="muted">
              {formatButtonDistance(stone)}
            </Text>
          </View>
        </View>
        {actions.createMenuItems(stone).map(({icon, label, onPress}, index) => (
          <IconButton key={index} icon={icon} label={label} onPress={onPress} />
        ))}
        <IconButton
          icon="close"
          label={getText('common.close')}
          onPress={() => actions.selectStone(null)}
        />
      </View>

      <View style={styles.row}>
        <NudgePad
          position={stone}
          stepMeters={stepMeters}
          onNudge={(position, isRepeat) =>
            actions.moveStone(stone.id, position, isRepeat)
          }
        />
        <StepControl stepMeters={stepMeters} onChange={setStepMeters} />
      </View>

      <View key={stone.id} style={styles.row}>
        <CoordinateField
          label={getText('house.offCenter')}
          value={stone.x}
          onSubmit={x => actions.moveStone(stone.id, {x, y: stone.y})}
        />
        <CoordinateField
          label={getText('house.fromTee')}
          value={stone.y}
          onSubmit={y => actions.moveStone(stone.id, {x: stone.x, y})}
        />
      </View>
    </Card>
  );
}
