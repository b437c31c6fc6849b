export { VocalTimingScreen as default } from '@/src/screens/vocal-timing/VocalTimingScreen';
