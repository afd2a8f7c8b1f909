import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { parseApiUrl } from '@/services/api-url';
import { deviceServices } from '@/services/device-services';
import type { Services } from '@/services/types';

const services: Services = {
  ...deviceServices,
  apiBaseUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  purchaseClient: null,
};

registerRootComponent(() => createElement(App, { services }));
