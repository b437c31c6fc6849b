import type { IconSource } from '../Icon';

export const LIBRARY_ICONS = {
  camera: { ios: 'camera', android: 'photo_camera' },
  folder: { ios: 'folder', android: 'folder' },
  newFolder: { ios: 'folder.badge.plus', android: 'create_new_folder' },
  place: { ios: 'mappin.and.ellipse', android: 'location_on' },
  restore: { ios: 'arrow.uturn.backward', android: 'undo' },
  search: { ios: 'magnifyingglass', android: 'search' },
  select: { ios: 'checkmark.circle', android: 'check_circle' },
  waveform: { ios: 'waveform', android: 'graphic_eq' },
} as const satisfies Record<string, IconSource>;
