import { FakeDatePicker } from './FakeDatePicker';

/** Services whose functions are all `jest.fn`, each resolving to a default result. */
export function createFakeServices() {
  return {
    apiBaseUrl: 'https://api.test.example',
    purchaseClient: {
      purchase: jest.fn().mockResolvedValue({ status: 'purchased', receipt: 'test-receipt' }),
      restore: jest.fn().mockResolvedValue({ status: 'notFound' }),
    },
    calendar: {
      requestPermission: jest.fn().mockResolvedValue('granted'),
      listUpcomingEvents: jest.fn().mockResolvedValue([]),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    documents: {
      pickDocument: jest.fn().mockResolvedValue(null),
      openDocument: jest.fn().mockResolvedValue(undefined),
    },
    mailComposer: {
      isAvailable: jest.fn().mockResolvedValue(false),
      composeMail: jest.fn().mockResolvedValue('sent'),
    },
    pdf: {
      sharePdf: jest.fn().mockResolvedValue(undefined),
      printPdf: jest.fn().mockResolvedValue(undefined),
    },
    DatePicker: FakeDatePicker,
    shareTextFile: jest.fn().mockResolvedValue(undefined),
    clearFileCache: jest.fn().mockResolvedValue(undefined),
    openBrowser: jest.fn().mockResolvedValue(undefined),
  };
}
