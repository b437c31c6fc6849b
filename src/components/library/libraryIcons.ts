import type { IconSource } from '../Icon';

export const LIBRARY_ICONS = {
  camera: { ios: 'camera', android: 'photo_camera' },
  duplicate: { ios: 'doc.on.doc', android: 'content_copy' },
  folder: { ios: 'folder', android: 'folder' },
  newFolder: { ios: 'folder.badge.plus', android: 'create_new_folder' },
  place: { ios: 'mappin.and.ellipse', android: 'location_on' },
  rename: { ios: 'pencil', android: 'edit' },
  restore: { ios: 'arrow.uturn.backward', android: 'undo' },
  search: { ios: 'magnifyingglass', android: 'search' },
  select: { ios: 'checkmark.circle', android: 'check_circle' },
  waveform: { ios: 'waveform', android: 'graphic_eq' },
} as const satisfies Record<string, IconSource>;
