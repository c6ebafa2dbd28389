import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {getText} from 'i18n';
import {ConfirmDialog} from './ConfirmDialog';

interface Props {
  hasUnsavedInput: boolean;
  message: string;
}

/** Asks for confirmation before any navigation removes a scene with unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
  message,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        title={getText('common.discardTitle')}
        message={message}
        confirmLabel={getText('common.discard')}
        cancelLabel={getText('common.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
