export { TimelineScreen as default } from '@/src/screens/timeline/TimelineScreen';
