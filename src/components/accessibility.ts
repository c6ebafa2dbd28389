import type {AccessibilityProps} from 'react-native';

interface LabeledAction {
  /** A standard action name such as "activate"; defaults to `label`. */
  name?: string;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Exposes `actions` in the screen reader's actions menu. */
export function getAccessibilityActionProps(
  actions: LabeledAction[],
): AccessibilityProps {
  const namedActions = actions
    .filter(action => !action.isDisabled)
    .map(action => ({...action, name: action.name ?? action.label}));
  return {
    accessibilityActions: namedActions.map(({name, label}) => ({name, label})),
    onAccessibilityAction: ({nativeEvent}) =>
      namedActions
        .find(action => action.name === nativeEvent.actionName)
        ?.onPress(),
  };
}
