import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ChipGroup} from 'components/ChipGroup';
import {Icon} from 'components/Icon';
import {
  createTeamSegments,
  SegmentedField,
} from 'components/SegmentedControl/SegmentedField';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {getRotation} from 'domain/calls';
import {TURNS, WEIGHTS, type CallDetails} from 'domain/types';
import {getText} from 'i18n';
import styles from './styles';

const ROTATION_ICONS = {
  clockwise: 'rotate-right',
  counterclockwise: 'rotate-left',
} as const;

interface Props {
  details: CallDetails;
  onChange: (changes: Partial<CallDetails>) => void;
}

export function DeliveryFields({details, onChange}: Props): ReactElement {
  const {isLeftHanded} = details;
  const handSwitch = (
    <Touchable
      role="switch"
      aria-label={getText('call.leftHanded')}
      aria-checked={isLeftHanded}
      style={styles.handSwitch}
      onPress={() => onChange({isLeftHanded: !isLeftHanded})}>
      <Text variant="label" color={isLeftHanded ? 'text' : 'muted'}>
        {getText('call.leftHanded')}
      </Text>
      <Icon
        name={isLeftHanded ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={38}
        color={isLeftHanded ? 'accentText' : 'muted'}
      />
    </Touchable>
  );

  return (
    <View>
      <View style={styles.fieldRow}>
        <SegmentedField
          label={getText('callForm.thrower')}
          segments={createTeamSegments()}
          value={details.thrower}
          style={styles.rowField}
          onChange={thrower => onChange({thrower})}
        />
        <SegmentedField
          label={getText('callForm.turn')}
          segments={TURNS.map(turn => ({
            value: turn,
            label: getText(`call.turn.${turn}`),
            icon: ROTATION_ICONS[getRotation({turn, isLeftHanded})],
          }))}
          value={details.turn}
          style={styles.rowField}
          onChange={turn => onChange({turn})}
        />
      </View>
      <ChipGroup
        label={getText('callForm.weight')}
        accessory={handSwitch}
        options={WEIGHTS}
        formatOption={weight => getText(`call.weight.${weight}`)}
        value={details.weight}
        onChange={weight => onChange({weight})}
      />
    </View>
  );
}
