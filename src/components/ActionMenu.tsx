import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export type ActionMenuItem = RowProps & { onPress: () => void };

type Props = {
  title: string;
  subtitle?: string;
  items: readonly ActionMenuItem[];
  /** Also called before the `onPress` of the selected item. */
  onClose: () => void;
};

/** A sheet of actions that is shown while it is mounted. */
export function ActionMenu({ items, ...sheetProps }: Props): ReactNode {
  function selectItem(item: ActionMenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps} contentStyle={styles.content}>
      {items.map((item, index) => (
        <Row key={index} {...item} onPress={() => selectItem(item)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
