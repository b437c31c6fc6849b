export { EditorShell as default } from '@/src/screens/editor/EditorShell';
