import { Platform } from 'react-native';

import type { StoreOutcome } from '@/src/actions/billing/purchases';
import type { BannerProps } from '@/src/components/Banner';
import { ICONS } from '@/src/components/icons';
import { FREE_IDEA_LIMIT, type ProFeature, type Tier } from '@/src/domain/entitlement';
import { formatCount } from '@/src/domain/text/quantities';

export const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store';

export type Heading = { title: string; message: string };

const SAVED_IDEAS_PROMISE = "Ideas you've saved always stay yours.";

const FEATURE_TEXTS: Record<ProFeature, { title: string; limit: string }> = {
  unlimitedIdeas: {
    title: 'Keep every idea',
    limit: `the free version holds ${FREE_IDEA_LIMIT} ideas`,
  },
  wav: { title: 'Keep every detail', limit: 'WAV export is part of Pro' },
  stems: { title: 'Take it to the studio', limit: 'stems are part of Pro' },
  pack: { title: 'Finish it together', limit: 'making a pack is part of Pro' },
  mastering: { title: 'Ready for streaming', limit: 'mastering is part of Pro' },
  watermark: { title: 'Make it all yours', limit: 'free videos have a watermark' },
};

export const SYNC_HEADING: Heading = {
  title: 'Backed up as you work',
  message: 'Cloud Sync uploads each change to your account, ready to restore on another phone.',
};

/** `feature` is the locked feature that opened the Paywall. */
export function getProHeading(tier: Tier, dayCount: number, feature?: ProFeature): Heading {
  const { title, limit } = FEATURE_TEXTS[feature ?? 'unlimitedIdeas'];
  switch (tier) {
    case 'owned':
      return { title: 'Pro is yours', message: 'Thanks for backing Sixteens.' };
    case 'legacy':
      return {
        title: 'Pro is yours',
        message: 'You bought Sixteens when it was a paid app, so you keep everything in Pro.',
      };
    case 'trial':
      return {
        title,
        message: `Your Pro trial has ${formatCount(dayCount, 'day')} left. ${SAVED_IDEAS_PROMISE}`,
      };
    case 'free': {
      const status = feature ? `Trial ended: ${limit}.` : 'Your Pro trial has ended.';
      return { title, message: `${status}\n${SAVED_IDEAS_PROMISE}` };
    }
  }
}

/** A purchase shows in its card, and a cancellation needs no message. */
export const OUTCOME_BANNERS = {
  purchased: null,
  cancelled: null,
  pending: {
    icon: { ios: 'clock', android: 'schedule' },
    title: 'Purchase pending',
    message: 'It unlocks once the payment is approved.',
  },
  refused: {
    tone: 'error',
    title: "The purchase didn't go through",
    message: `Check your payment method in ${STORE_NAME}, then try again.`,
  },
  unreachable: {
    tone: 'warning',
    title: `Can't reach ${STORE_NAME}`,
    message: 'Check your connection and try again.',
  },
  proRestored: {
    icon: ICONS.success,
    title: 'Purchases restored',
    message: 'Sixteens Pro is unlocked on this phone.',
  },
  syncRestored: {
    icon: ICONS.success,
    title: 'Subscription restored',
    message: 'This store account has Cloud Sync, but not Pro.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: `Check that ${STORE_NAME} is signed in to the account you bought with.`,
  },
} satisfies Record<StoreOutcome, BannerProps | null>;
