import type { IconSource } from './Icon';

/** Icons that several screens use. A screen passes any other `IconSource` directly. */
export const ICONS = {
  add: { ios: 'plus', android: 'add' },
  check: { ios: 'checkmark', android: 'check' },
  chevronDown: { ios: 'chevron.down', android: 'keyboard_arrow_down' },
  chevronRight: { ios: 'chevron.right', android: 'chevron_right' },
  close: { ios: 'xmark', android: 'close' },
  delete: { ios: 'trash', android: 'delete' },
  duplicate: { ios: 'plus.square.on.square', android: 'library_add' },
  error: { ios: 'exclamationmark.circle', android: 'error' },
  headphones: { ios: 'headphones', android: 'headphones' },
  import: { ios: 'square.and.arrow.down', android: 'download' },
  info: { ios: 'info.circle', android: 'info' },
  microphone: { ios: 'mic', android: 'mic' },
  microphoneOff: { ios: 'mic.slash', android: 'mic_off' },
  more: { ios: 'ellipsis', android: 'more_horiz' },
  rename: { ios: 'pencil', android: 'edit' },
  share: { ios: 'square.and.arrow.up', android: 'share' },
  subtract: { ios: 'minus', android: 'remove' },
  success: { ios: 'checkmark.circle', android: 'check_circle' },
  warning: { ios: 'exclamationmark.triangle', android: 'warning' },
  // Material symbols are outlines only, so the filled transport icons are paths.
  play: {
    path: 'M6.5 5.2a1 1 0 0 1 1.5-.87l11.6 6.8a1 1 0 0 1 0 1.74L8 19.67a1 1 0 0 1-1.5-.87z',
    isFilled: true,
  },
  pause: { path: 'M6 4h3.5v16H6zM14.5 4H18v16h-3.5z', isFilled: true },
  stop: { path: 'M6 6h12v12H6z', isFilled: true },
  backToStart: { path: 'M4.5 5v14M19.5 5.5v13L9 12z', isFilled: true },
} as const satisfies Record<string, IconSource>;
