export { DeletedIdeasScreen as default } from '@/src/screens/recently-deleted/DeletedIdeasScreen';
