export { RecentlyDeletedScreen as default } from '@/src/screens/recently-deleted/RecentlyDeletedScreen';
