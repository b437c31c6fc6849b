import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppPressable, type ButtonProps } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { SIZES } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

type LinkProps = ButtonProps & { label: string; isBusy?: boolean };

function FooterLink({ label, isBusy = false, ...buttonProps }: LinkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <AppPressable
      accessibilityLabel={label}
      aria-busy={isBusy}
      style={styles.link}
      {...buttonProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      <AppText variant="caption" color="accent">
        {label}
      </AppText>
    </AppPressable>
  );
}

type Props = { restoreProps: Omit<LinkProps, 'label'> };

export function PaywallLinks({ restoreProps }: Props): ReactNode {
  return (
    <View style={styles.links}>
      <FooterLink label="Restore purchases" {...restoreProps} />
      <FooterLink label="Terms" onPress={() => router.navigate('/settings/terms')} />
      <FooterLink label="Privacy" onPress={() => router.navigate('/settings/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -8 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 11,
  },
});
