import {useState} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {selectLastOpenedRecord} from 'data/redux/selectors';
import {validateText, type TextFieldError} from 'domain/fieldSchemas';
import type {NewSituationFields} from 'domain/situation';
import {SITUATION_DEFAULTS, type Discipline} from 'domain/types';
import {formatDateAndTime} from 'formatters/date';
import {getText} from 'i18n';

interface NewSituationViewModel {
  fields: NewSituationFields;
  titleError: TextFieldError | null;
  opponentError: TextFieldError | null;
  updateFields: (changes: Partial<NewSituationFields>) => void;
  setDiscipline: (discipline: Discipline) => void;
  submitForm: () => void;
}

export function useNewSituationViewModel(
  onCreate: (fields: NewSituationFields) => void,
): NewSituationViewModel {
  const lastSituation = useAppSelector(selectLastOpenedRecord)?.situation;
  const {scheduledEndCount, drawTimeSeconds, curlMeters} =
    lastSituation ?? SITUATION_DEFAULTS;
  const [fields, setFields] = useState<NewSituationFields>(() => ({
    title: getText('situationList.defaultTitle', {
      date: formatDateAndTime(Date.now()),
    }),
    opponent: lastSituation?.opponent ?? '',
    ownColor: lastSituation?.ownColor ?? 'red',
    scheduledEndCount,
    drawTimeSeconds,
    curlMeters,
  }));
  const titleError = validateText('title', fields.title);
  const opponentError = validateText('opponent', fields.opponent);

  return {
    fields,
    titleError,
    opponentError,
    updateFields: changes => setFields(current => ({...current, ...changes})),
    setDiscipline: discipline => {
      const doublesSetup = fields.doublesSetup ?? {
        hammer: fields.ownColor,
        formation: 'center',
      };
      setFields({
        ...fields,
        doublesSetup: discipline === 'mixedDoubles' ? doublesSetup : undefined,
      });
    },
    submitForm: () => {
      if (!titleError && !opponentError) {
        onCreate({
          ...fields,
          title: fields.title.trim(),
          opponent: fields.opponent.trim(),
        });
      }
    },
  };
}
