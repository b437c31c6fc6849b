import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { createLocalId } from '@/src/domain/ids';
import type { PickedFile } from '@/src/services/FilePicker';
import {
  isIncomingFileUrl,
  SHARED_FILE_URL,
  type IncomingFiles,
} from '@/src/services/IncomingFiles';

/** A `content:` URI ends with a name, with an encoded path, or with a mere id. */
function getDisplayName(uri: string): string {
  return /[^/:]+\.\w+$/.exec(decodeURIComponent(uri.replace(/\?.*/, '')))?.[0] ?? 'Shared file';
}

async function copyToCache(uri: string): Promise<PickedFile> {
  const name = getDisplayName(uri);
  // The sender chooses the name, so it is not part of the path.
  const target = new File(Paths.cache, createLocalId());
  // iOS hands over a copy in the app's inbox, which would stay there for good.
  if (Platform.OS === 'ios') await new File(uri).move(target);
  else await new File(uri).copy(target);
  return { uri: target.uri, name };
}

function takeSharedUris(): string[] {
  // Anyone can open the link, and iOS has no share extension whose payloads could be read.
  if (Platform.OS === 'ios') return [];
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads.map((payload) => payload.value);
}

/** On Android, only `getInitialURL` has the link that expo-sharing puts on a share intent. */
async function getLaunchUrl(): Promise<string | null> {
  return Platform.OS === 'ios' ? Linking.getLinkingURL() : Linking.getInitialURL();
}

export function createDeviceIncomingFiles(): IncomingFiles {
  return {
    addListener(listener) {
      function handleUrl(url: string | null): void {
        if (!url || !isIncomingFileUrl(url)) return;
        const uris = url === SHARED_FILE_URL ? takeSharedUris() : [url];
        for (const uri of uris) listener({ copyToCache: () => copyToCache(uri) });
      }

      getLaunchUrl()
        // A share that restores an ended process has a payload but no launch URL.
        .then((url) => handleUrl(url ?? SHARED_FILE_URL))
        .catch((error: unknown) => console.warn('Reading the launch URL failed', error));
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
