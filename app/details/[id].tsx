export { IdeaDetailsScreen as default } from '@/src/screens/details/IdeaDetailsScreen';
