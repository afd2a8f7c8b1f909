import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createPhoneServices } from './phone-services';
import { createPreviewServices } from './preview-services';

const services = Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();

/** Lets Playwright and a debugger's console change preferences such as language and text size. */
function exposeStores(stores: object): void {
  Object.assign(globalThis, { minutebookStores: stores });
}

registerRootComponent(() => createElement(App, { services, onStoresCreated: exposeStores }));
