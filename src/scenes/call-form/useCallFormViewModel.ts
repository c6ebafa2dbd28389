import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, type RefObject} from 'react';
import type {TextInput} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useDoubleTapGuard} from 'components/hooks/useDoubleTapGuard';
import {useAppDispatch} from 'data/redux/hooks';
import {situationActions} from 'data/redux/situations';
import {createDefaultCall} from 'domain/calls';
import {validateText, type TextFieldError} from 'domain/fieldSchemas';
import type {CallDetails, SituationRecord} from 'domain/types';
import type {Navigation} from '../routes';

interface CallFormViewModel {
  details: CallDetails;
  callIndex: number;
  hasUnsavedInput: boolean;
  purposeError: TextFieldError | null;
  missError: TextFieldError | null;
  purposeInputRef: RefObject<TextInput | null>;
  missInputRef: RefObject<TextInput | null>;
  updateDetails: (changes: Partial<CallDetails>) => void;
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
  const storedCall = record.calls.find(call => call.id === callId);
  const [callIndex] = useState(storedCall?.order ?? record.calls.length);
  const [initialDetails] = useState<CallDetails>(
    storedCall ?? createDefaultCall(record),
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
            index: callIndex,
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
    callIndex,
    submitForm,
    closeForm: () => navigation.goBack(),
  };
}
