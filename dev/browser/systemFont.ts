import interAsset from '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2';
import { Asset } from 'expo-asset';

/** The first family in the font stack that react-native-web uses for the system font. */
const SYSTEM_FONT_FAMILY = '-apple-system';

/** Makes Inter the system font, so that text measures about as it does on a phone. */
export async function loadSystemFont(): Promise<void> {
  const source = `url("${Asset.fromModule(interAsset).uri}")`;
  const font = new FontFace(SYSTEM_FONT_FAMILY, source, { weight: '100 900' });
  document.fonts.add(await font.load());
}
