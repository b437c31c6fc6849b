import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/src/theme/useTheme';

import { Card } from './Card';
import { ROW_TEXT_INSET } from './Row';

type Props = { title?: string; children: ReactNode };

/** A card of rows with separators between them. */
export function RowGroup({ title, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card title={title}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: ROW_TEXT_INSET,
    backgroundColor: colors.separator,
  },
}));
