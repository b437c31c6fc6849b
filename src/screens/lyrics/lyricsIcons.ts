import type { IconSource } from '@/src/components/Icon';

const STOPWATCH_PATH = 'M10 2h4M12 6a8 8 0 1 0 0 16 8 8 0 0 0 0-16';

export const LYRICS_ICONS = {
  stamp: { path: `${STOPWATCH_PATH}M12 14l3-3`, isFilled: false },
  clearStamp: { path: `${STOPWATCH_PATH}M9.5 11.5l5 5M14.5 11.5l-5 5`, isFilled: false },
  rhymes: { ios: 'book', android: 'menu_book' },
  notes: { ios: 'note.text', android: 'sticky_note_2' },
  lyrics: { ios: 'text.quote', android: 'lyrics' },
  hideKeyboard: { ios: 'keyboard.chevron.compact.down', android: 'keyboard_hide' },
} as const satisfies Record<string, IconSource>;
