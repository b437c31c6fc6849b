export { TermsScreen as default } from '@/src/screens/paywall/TermsScreen';
