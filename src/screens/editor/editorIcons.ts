import type { IconSource } from '@/src/components/Icon';

function createOutline(path: string): IconSource {
  return { path, isFilled: false };
}

/** Icons that have no counterpart in both systems' symbol sets are paths. */
export const EDITOR_ICONS = {
  undo: createOutline('M9 14 4 9l5-5M4 9h10.5a5.5 5.5 0 0 1 0 11H11'),
  redo: createOutline('m15 14 5-5-5-5M20 9H9.5a5.5 5.5 0 0 0 0 11H13'),
  metronome: createOutline('M14.6 6 14 3.5h-4L5.5 20.5h13L16.6 13.5M7 16h10M12 16l7-10'),
  snap: createOutline(
    'M4.5 4h5v8.5a2.5 2.5 0 0 0 5 0V4h5v8.5a7.5 7.5 0 0 1-15 0zM4.5 8.5h5M14.5 8.5h5',
  ),
  loop: createOutline(
    'm17 2 4 4-4 4M3 11v-1a4 4 0 0 1 4-4h14M7 22l-4-4 4-4M21 13v1a4 4 0 0 1-4 4H3',
  ),
  punchIn: createOutline('M8 4H4v16h4M16 4h4v16h-4M12 11a1 1 0 1 0 0 2 1 1 0 0 0 0-2'),
  fade: createOutline('M3 19h18V5C12 5 6 10 3 19z'),
  split: createOutline('M12 3v18M3 7h5v10H3M21 7h-5v10h5'),
  nudge: createOutline('M12 7v10M7 8l-4 4 4 4M17 8l4 4-4 4'),
  trim: { ios: 'scissors', android: 'content_cut' },
  reverse: { ios: 'arrow.left.arrow.right', android: 'sync_alt' },
  takes: { ios: 'square.3.layers.3d', android: 'stacks' },
  mute: { ios: 'speaker.slash', android: 'volume_off' },
  gain: { ios: 'speaker.wave.2', android: 'volume_up' },
  double: { ios: 'person.2', android: 'group' },
  moveUp: { ios: 'arrow.up', android: 'arrow_upward' },
  moveDown: { ios: 'arrow.down', android: 'arrow_downward' },
} as const satisfies Record<string, IconSource>;
