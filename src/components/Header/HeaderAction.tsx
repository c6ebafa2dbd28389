import type {ReactElement} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Button} from '../Button';
import {useMeasuredSize} from '../hooks/useMeasuredSize';
import type {IconName} from '../Icon';
import {IconButton} from '../IconButton';

const MAX_SCREEN_WIDTH_FRACTION = 0.34;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A labeled button that becomes an icon when large text would crowd out the title. */
export function HeaderAction(buttonProps: Props): ReactElement {
  const [labeledSize, handleLayout] = useMeasuredSize();
  const maxWidth = MAX_SCREEN_WIDTH_FRACTION * useSafeAreaFrame().width;
  return labeledSize && labeledSize.width > maxWidth ? (
    <IconButton color="highlight" {...buttonProps} />
  ) : (
    <Button variant="pill" onLayout={handleLayout} {...buttonProps} />
  );
}
