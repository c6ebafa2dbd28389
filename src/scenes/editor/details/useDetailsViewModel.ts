import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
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
  // Each field keeps one handler, so that typing in one does not re-render the others.
  const getChangeHandler = useMemo(
    () =>
      weakMapMemoize(
        (fieldName: string) => (value: unknown) =>
          dispatch(
            situationActions.updateDetails(situation.id, {[fieldName]: value}),
          ),
      ),
    [dispatch, situation.id],
  );
  return {
    bindField: fieldName => ({
      fieldName,
      value: situation[fieldName],
      onChange: getChangeHandler(fieldName),
    }),
  };
}
