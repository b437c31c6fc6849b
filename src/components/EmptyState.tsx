import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { PrimaryButton } from './PrimaryButton';

type Props = {
  icon?: IconSource;
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** Fills the free space with what is missing and what to do next. */
export function EmptyState({ icon, illustration, title, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={36} color="secondaryText" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText accessibilityRole="header" variant="title" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && <PrimaryButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 22, padding: 16 },
  iconCircle: { padding: 20, borderRadius: 38, backgroundColor: colors.fill },
  texts: { gap: 8, maxWidth: 328 },
  text: { textAlign: 'center' },
  action: { minWidth: 200 },
}));
