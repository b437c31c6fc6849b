import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { MicrophoneDeniedBanner } from '@/src/components/MicrophoneDeniedBanner';
import { SaveFailedBanner } from '@/src/components/SaveFailedBanner';
import { useTrialDaysLeft } from '@/src/hooks/useEntitlement';
import { SyncBanner } from '@/src/screens/account/SyncBanner';
import { TrialBanner } from '@/src/screens/paywall/TrialBanner';
import { listActiveIdeas, type LibraryState } from '@/src/state/libraryStore';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

import { FilterPills } from './FilterPills';
import { PlaceTaggingOffer } from './PlaceTaggingOffer';
import { RecoveredTakeBanner } from './RecoveredTakeBanner';
import { SearchField, type QueryProps } from './SearchField';

/** A feed with ideas mentions the trial from this many days before its end. */
const TRIAL_REMINDER_DAYS = 2;

type Props = QueryProps & { library: LibraryState; style?: StyleProp<ViewStyle> };

export function FeedHeader({ library, style, ...queryProps }: Props): ReactNode {
  const ideaCount = listActiveIdeas(library).length;
  const folder = library.folders.find(({ id }) => id === library.selectedFolderId);
  const isEmpty = library.status === 'complete' && ideaCount === 0;
  const isTrialEnding = useTrialDaysLeft() <= TRIAL_REMINDER_DAYS;
  return (
    <View style={[styles.header, style]}>
      <AppText accessibilityRole="header" variant="largeTitle" isCompact>
        {folder?.name ?? 'Ideas'}
      </AppText>
      <SaveFailedBanner />
      <MicrophoneDeniedBanner />
      <RecoveredTakeBanner />
      <SyncBanner />
      {(isEmpty || isTrialEnding) && <TrialBanner />}
      {ideaCount === 1 && library.recoveredIdeaIds.length === 0 && <PlaceTaggingOffer />}
      {(ideaCount > 0 || queryProps.query !== '') && <SearchField {...queryProps} />}
      <FilterPills library={library} {...queryProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
