import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ICONS } from '@/src/components/icons';
import { Row } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';

const PAGES = [
  { title: 'Privacy', path: '/settings/privacy', icon: { ios: 'hand.raised', android: 'shield' } },
  { title: 'Terms', path: '/settings/terms', icon: { ios: 'doc.text', android: 'description' } },
  {
    title: 'Licences',
    path: '/settings/licences',
    icon: { ios: 'c.circle', android: 'copyright' },
  },
] as const;

export function AboutSection(): ReactNode {
  return (
    <RowGroup title="About Sixteens">
      {PAGES.map(({ title, path, icon }) => (
        <Row
          key={path}
          title={title}
          icon={icon}
          hasChevron
          onPress={() => router.navigate(path)}
        />
      ))}
      <Row title="Version" icon={ICONS.info} value={Constants.expoConfig?.version} />
    </RowGroup>
  );
}
