import type {ReactElement} from 'react';
import {SKILL_LEVELS, type SkillLevel} from 'domain/types';
import {getText} from 'i18n';
import {ChipGroup} from '../ChipGroup';
import {Note} from '../Note';

interface Props {
  value: SkillLevel;
  onChange: (value: SkillLevel) => void;
}

export function SkillLevelField({value, onChange}: Props): ReactElement {
  return (
    <>
      <ChipGroup
        label={getText('skill.title')}
        options={SKILL_LEVELS}
        formatOption={level => getText(`skill.level.${level}`)}
        value={value}
        onChange={onChange}
      />
      <Note text={getText(`skill.description.${value}`)} />
    </>
  );
}
