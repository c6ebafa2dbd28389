import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, type RefObject} from 'react';
import type {TextInput} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useDoubleTapGuard} from 'components/hooks/useDoubleTapGuard';
import {useAppDispatch} from 'data/redux/hooks';
import {situationActions} from 'data/redux/situations';
import {createDefaultCall} from 'domain/calls';
import {validateText, type TextFieldError} from 'domain/fieldSchemas';
import {clampToSheet, type Point} from 'domain/sheet';
import type {CallDetails, SituationRecord} from 'domain/types';
import type {Navigation} from '../routes';

interface CallFormViewModel {
  details: CallDetails;
  hasUnsavedInput: boolean;
  purposeError: TextFieldError | null;
  missError: TextFieldError | null;
  purposeInputRef: RefObject<TextInput | null>;
  missInputRef: RefObject<TextInput | null>;
  updateDetails: (changes: Partial<CallDetails>) => void;
  setTarget: (position: Point | null) => void;
  submitForm: () => void;
  closeForm: () => void;
}

export function useCallFormViewModel(
  record: SituationRecord,
  callId: string | undefined,
): CallFormViewModel {
  const situationId = record.situation.id;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const purposeInputRef = useRef<TextInput>(null);
  const missInputRef = useRef<TextInput>(null);
  const [initialDetails] = useState<CallDetails>(
    () =>
      record.calls.find(call => call.id === callId) ??
      createDefaultCall(record),
  );
  const [details, setDetails] = useState(initialDetails);
  const [isSaved, setIsSaved] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const purposeError = validateText('purpose', details.purpose);
  const missError = validateText('missToAvoid', details.missToAvoid);

  const saveCall = useDoubleTapGuard(() => {
    const changes = {
      ...details,
      purpose: details.purpose.trim(),
      missToAvoid: details.missToAvoid.trim(),
    };
    dispatch(
      callId === undefined
        ? situationActions.insertCall(situationId, {
            details: changes,
            index: record.calls.length,
          })
        : situationActions.updateCall(situationId, {callId, changes}),
    );
    setIsSaved(true);
  });

  // The form closes a render after the save, when the discard guard is off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function updateDetails(changes: Partial<CallDetails>): void {
    setDetails(current => ({...current, ...changes}));
  }

  function setTarget(position: Point | null): void {
    const target = position && clampToSheet(position);
    updateDetails({targetX: target?.x ?? null, targetY: target?.y ?? null});
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (purposeError) {
      purposeInputRef.current?.focus();
    } else if (missError) {
      missInputRef.current?.focus();
    } else {
      saveCall();
    }
  }

  return {
    details,
    hasUnsavedInput: !isSaved && !shallowEqual(details, initialDetails),
    // A new form is empty, which is not an error until it is submitted.
    purposeError:
      purposeError === 'empty' && !hasSubmitted ? null : purposeError,
    missError,
    purposeInputRef,
    missInputRef,
    updateDetails,
    setTarget,
    submitForm,
    closeForm: () => navigation.goBack(),
  };
}
