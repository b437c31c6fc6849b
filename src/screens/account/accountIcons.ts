import type { IconSource } from '@/src/components/Icon';

// Apple reserves its cloud symbols with arrows for iCloud, so these two are paths.
const OPEN_CLOUD_PATH = 'M6.5 17a4.5 4.5 0 0 1-.4-8.98 6 6 0 0 1 11.8 0A4.5 4.5 0 0 1 17.5 17';

export const ACCOUNT_ICONS = {
  account: { ios: 'person.crop.circle', android: 'account_circle' },
  download: { path: `${OPEN_CLOUD_PATH}M12 11v10m-3-3 3 3 3-3`, isFilled: false },
  sync: { ios: 'arrow.triangle.2.circlepath', android: 'sync' },
  upload: { path: `${OPEN_CLOUD_PATH}M12 21V11m-3 3 3-3 3 3`, isFilled: false },
} as const satisfies Record<string, IconSource>;
