export { NewIdeaScreen as default } from '@/src/screens/new-idea/NewIdeaScreen';
