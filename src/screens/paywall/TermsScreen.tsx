import type { ReactNode } from 'react';

import { LargeTitleScreen } from '@/src/components/LargeTitleScreen';
import { TextSection } from '@/src/components/TextSection';
import { FREE_IDEA_LIMIT, PRO_TRIAL_DAYS } from '@/src/domain/entitlement';

import { STORE_NAME } from './paywallTexts';

export function TermsScreen(): ReactNode {
  return (
    <LargeTitleScreen title="Terms">
      <TextSection title="Your work is yours">
        You keep all rights to what you record and write, and you need the rights to any beat you
        import. Saved ideas stay playable and editable, with or without a purchase.
      </TextSection>
      <TextSection title="Pro trial">
        Pro is free for {PRO_TRIAL_DAYS} days after you first open Sixteens. The trial ends by
        itself and never charges you. After that, you can add an idea while you have fewer than{' '}
        {FREE_IDEA_LIMIT}.
      </TextSection>
      <TextSection title="Sixteens Pro">
        Pro is one payment. It belongs to your account in {STORE_NAME}, and Restore purchases brings
        it to another phone with that account. It doesn’t include Cloud Sync.
      </TextSection>
      <TextSection title="Cloud Sync">
        Cloud Sync is a monthly subscription for one Sixteens account. New subscribers get 7 days
        free, and are charged when those end. It then renews each month at the price shown, unless
        you cancel in {STORE_NAME} at least 24 hours before. When it ends, the copies on our server
        stop updating and the ideas on this phone stay.
      </TextSection>
      <TextSection title="Payments and refunds">
        Payments and refunds are handled by {STORE_NAME}, whose terms also apply. A refund ends what
        the purchase unlocked.
      </TextSection>
    </LargeTitleScreen>
  );
}
