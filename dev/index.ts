// Fast Refresh in the browser needs this import to come first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevRoot } from './DevRoot';

registerRootComponent(DevRoot);
