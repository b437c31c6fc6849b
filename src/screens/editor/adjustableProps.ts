import type { ViewProps } from 'react-native';

type Options = {
  label: string;
  valueText: string;
  /** `direction` is 1 for a screen reader's increment and -1 for its decrement. */
  onAdjust: (direction: 1 | -1) => void;
  onActivate?: () => void;
  /** Further entries of the screen reader's actions menu, by their label. */
  customActions?: Record<string, () => void>;
};

/** Makes a view that is dragged by touch adjustable by screen reader. */
export function createAdjustableProps({
  label,
  valueText,
  onAdjust,
  onActivate,
  customActions = {},
}: Options): ViewProps {
  const handlers: Record<string, () => void> = {
    increment: () => onAdjust(1),
    decrement: () => onAdjust(-1),
    ...(onActivate && { activate: onActivate }),
    ...customActions,
  };
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    'aria-valuetext': valueText,
    accessibilityActions: Object.keys(handlers).map((name) =>
      name in customActions ? { name, label: name } : { name },
    ),
    onAccessibilityAction: ({ nativeEvent }) => handlers[nativeEvent.actionName]?.(),
    // iOS reports a double tap here, and Android as the `activate` action.
    onAccessibilityTap: onActivate,
  };
}
