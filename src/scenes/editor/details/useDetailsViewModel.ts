import {useAppDispatch} from 'data/redux/hooks';
import {situationActions} from 'data/redux/situations';
import type {Situation, SituationDetails} from 'domain/types';

export interface FieldBinding<FieldName extends keyof SituationDetails> {
  fieldName: FieldName;
  value: SituationDetails[FieldName];
  onChange: (value: SituationDetails[FieldName]) => void;
}

interface DetailsViewModel {
  bindField: <FieldName extends keyof SituationDetails>(
    fieldName: FieldName,
  ) => FieldBinding<FieldName>;
}

export function useDetailsViewModel(situation: Situation): DetailsViewModel {
  const dispatch = useAppDispatch();
  return {
    bindField: fieldName => ({
      fieldName,
      value: situation[fieldName],
      onChange: value =>
        dispatch(
          situationActions.updateDetails(situation.id, {[fieldName]: value}),
        ),
    }),
  };
}
