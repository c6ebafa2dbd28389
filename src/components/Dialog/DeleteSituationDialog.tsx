import type {ReactElement} from 'react';
import {getText} from 'i18n';
import {ConfirmDialog} from './ConfirmDialog';

interface Props {
  situationTitle: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteSituationDialog({
  situationTitle,
  ...handlers
}: Props): ReactElement {
  return (
    <ConfirmDialog
      title={getText('situation.deleteTitle')}
      message={getText('situation.deleteMessage', {title: situationTitle})}
      confirmLabel={getText('common.delete')}
      {...handlers}
    />
  );
}
