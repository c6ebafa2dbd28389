import type {ReactElement} from 'react';
import {getText} from 'i18n';
import {Button} from '../Button';
import {useDoubleTapGuard} from '../hooks/useDoubleTapGuard';
import {Dialog} from './index';
import styles from './styles';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = getText('common.cancel'),
  onConfirm,
  onClose,
}: Props): ReactElement {
  const handleConfirm = useDoubleTapGuard(() => {
    onClose();
    onConfirm();
  });
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <Button label={cancelLabel} style={styles.button} onPress={onClose} />
      <Button
        label={confirmLabel}
        variant="destructive"
        style={styles.button}
        onPress={handleConfirm}
      />
    </Dialog>
  );
}
