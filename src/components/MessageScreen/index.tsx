import type {ReactElement} from 'react';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Footer} from '../Footer';
import type {IconName} from '../Icon';
import {Screen} from '../Screen';
import {ScrollArea} from '../ScrollArea';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A whole screen that explains a failure and offers one action. */
export function MessageScreen({
  icon,
  title,
  message,
  actionLabel,
  onAction,
}: Props): ReactElement {
  return (
    <Screen>
      <ScrollArea>
        <EmptyState illustration={icon} title={title} message={message} />
      </ScrollArea>
      <Footer>
        <Button variant="primary" label={actionLabel} onPress={onAction} />
      </Footer>
    </Screen>
  );
}
