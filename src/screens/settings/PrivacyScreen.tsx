import type { ReactNode } from 'react';

import { LargeTitleScreen } from '@/src/components/LargeTitleScreen';
import { TextSection } from '@/src/components/TextSection';

export function PrivacyScreen(): ReactNode {
  return (
    <LargeTitleScreen title="Privacy">
      <TextSection title="Your ideas stay on this phone">
        Sixteens sends no recording, lyrics or photo anywhere until you export, back up or sync. It
        has no ads and no analytics, and you can record without an account.
      </TextSection>
      <TextSection title="Your phone’s own backup">
        An iPhone’s iCloud or computer backup includes your ideas, so they move to a new iPhone with
        you. Android’s automatic backup doesn’t: use Backup in Settings.
      </TextSection>
      <TextSection title="Place and weather">
        They are off until you turn them on. A new idea then keeps your position to about a
        kilometre. Your phone asks Apple or Google for the name of the place, and the rounded
        position goes through our server to a weather service. Idea packs never include either.
      </TextSection>
      <TextSection title="Cover photos">
        Sixteens only sees the photo you choose. It keeps a smaller copy without the location and
        the other details that cameras add.
      </TextSection>
      <TextSection title="Rhymes">
        When you’re online, the one word you want a rhyme for goes to our server. The rest of the
        line doesn’t.
      </TextSection>
      <TextSection title="Your account">
        If you sign in, our server keeps your e-mail address and the ideas you back up or sync, with
        their place and weather. Deleting your account removes all of it, and leaves the ideas on
        this phone.
      </TextSection>
      <TextSection title="Purchases">
        Purchases go through the App Store or Google Play, so Sixteens never sees your payment
        details. For Cloud Sync, the store’s receipt is sent to our server.
      </TextSection>
    </LargeTitleScreen>
  );
}
