import type {ReactElement} from 'react';
import {STONE_COLORS, type StoneColor} from 'domain/types';
import {getText} from 'i18n';
import {Field} from '../Field';
import {
  SegmentedControl,
  type Segment,
  type SegmentedControlProps,
} from './index';

export function createTeamSegments(): Segment<StoneColor>[] {
  return STONE_COLORS.map(color => ({
    value: color,
    label: getText(`color.${color}`),
    stoneColor: color,
  }));
}

export function SegmentedField<Value extends string | number>({
  style,
  ...controlProps
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Field label={controlProps.label} style={style}>
      <SegmentedControl {...controlProps} />
    </Field>
  );
}
