export { LyricsScreen as default } from '@/src/screens/lyrics/LyricsScreen';
