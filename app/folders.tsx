export { FoldersScreen as default } from '@/src/screens/folders/FoldersScreen';
