import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AccountResponse } from '@/common/api/account';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { ProgressBar } from '@/src/components/ProgressBar';
import { formatByteCount } from '@/src/domain/text/quantities';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

const AVATAR_SIZE = 52;

type Props = { account: AccountResponse };

export function ProfileCard({ account }: Props): ReactNode {
  const { email, createdAt, usedBytes, quotaBytes } = account;
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="title" color="onFill" isCompact>
            {email.charAt(0).toUpperCase()}
          </AppText>
        </View>
        <View style={styles.names}>
          <AppText variant="headline" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Since {format(new Date(createdAt), 'MMMM yyyy')}
          </AppText>
        </View>
      </View>
      <View style={styles.storage}>
        <AppText variant="caption">Cloud storage</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatByteCount(usedBytes)} of {formatByteCount(quotaBytes)}
        </AppText>
      </View>
      <ProgressBar
        accessibilityLabel="Cloud storage used"
        progress={Math.min(1, usedBytes / quotaBytes)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 8, padding: SCREEN_MARGIN },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 8 },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: colors.accentFill,
  },
  names: { flex: 1, gap: 2 },
  storage: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
