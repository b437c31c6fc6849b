export { LicencesScreen as default } from '@/src/screens/settings/LicencesScreen';
