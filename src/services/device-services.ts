import { openBrowserAsync } from 'expo-web-browser';

import { calendar } from './calendar';
import { DatePicker } from './date-picker/DatePicker';
import { documents } from './documents';
import { clearFileCache } from './file-cache';
import { mailComposer } from './mail-composer';
import { pdf } from './pdf';
import { shareTextFile } from './text-file';
import type { DeviceServices } from './types';

export const deviceServices: DeviceServices = {
  calendar,
  documents,
  mailComposer,
  pdf,
  DatePicker,
  shareTextFile,
  clearFileCache,
  async openBrowser(url) {
    await openBrowserAsync(url);
  },
};
