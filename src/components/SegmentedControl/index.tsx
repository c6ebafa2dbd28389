import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {StoneColor} from 'domain/types';
import {Icon, type IconName} from '../Icon';
import {StoneGlyph} from '../Stone/StoneGlyph';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import styles from './styles';

/** Shared equally; the rest of the width goes to the longer labels. */
const MIN_SEGMENTS_WIDTH_PERCENT = 84;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  stoneColor?: StoneColor;
}

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isTabList?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  isTabList,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  // The accent is red, so on a team selector it would read as the red team.
  const isTeamSelector = segments.some(segment => segment.stoneColor);
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Touchable
            key={segment.value}
            role={isTabList ? 'tab' : 'radio'}
            aria-label={segment.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            style={[
              styles.segment,
              {minWidth: `${MIN_SEGMENTS_WIDTH_PERCENT / segments.length}%`},
            ]}
            onPress={() => onChange(segment.value)}>
            <View
              style={[
                styles.content,
                isSelected &&
                  (isTeamSelector ? styles.outlined : styles.filled),
              ]}>
              {segment.stoneColor && (
                <StoneGlyph color={segment.stoneColor} size={20} />
              )}
              {segment.icon && (
                <Icon name={segment.icon} size={18} color={color} />
              )}
              <Text variant="strong" color={color} isCentered>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
