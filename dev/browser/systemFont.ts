import interAsset from '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2';
import { Asset } from 'expo-asset';

/** The first family in the font stack that react-native-web uses for the system font. */
const SYSTEM_FONT_FAMILY = '-apple-system';

/** Makes Inter the system font, so that text measures about as it does on a phone. */
export async function loadSystemFont(): Promise<void> {
  // A style sheet rule, because the view capture embeds only the fonts that it finds in those.
  const style = document.createElement('style');
  style.textContent = `@font-face {
    font-family: "${SYSTEM_FONT_FAMILY}";
    font-weight: 100 900;
    src: url("${Asset.fromModule(interAsset).uri}");
  }`;
  document.head.append(style);
  await document.fonts.load(`1em "${SYSTEM_FONT_FAMILY}"`);
}
