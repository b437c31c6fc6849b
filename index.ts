import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/src/AppRoot';
import { createDeviceServices } from '@/src/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
