import type { AxiosAdapter } from 'axios';
import type { ComponentType, ReactNode } from 'react';

/** Everything outside the app that a test or the browser preview replaces. */
export interface Services {
  /** The server's origin, without `/api/v1` or a trailing slash. */
  readonly apiBaseUrl: string;
  readonly apiAdapter?: AxiosAdapter;
  /** `null` in a build that cannot make purchases. */
  readonly purchaseClient: PurchaseClient | null;
  readonly calendar: CalendarService;
  readonly documents: DocumentService;
  readonly mailComposer: MailComposerService;
  readonly pdf: PdfService;
  readonly DatePicker: ComponentType<DatePickerProps>;
  readonly shareTextFile: (file: TextFile) => Promise<void>;
  /** Deletes every picked, downloaded and generated file. */
  readonly clearFileCache: () => Promise<void>;
  /** Opens an http(s) URL in the in-app browser. */
  readonly openBrowser: (url: string) => Promise<void>;
}

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly receipt: string }
  | { readonly status: 'cancelled' }
  | { readonly status: 'failed' };

export type RestoreResult = PurchaseResult | { readonly status: 'notFound' };

export interface PurchaseClient {
  readonly purchase: () => Promise<PurchaseResult>;
  readonly restore: () => Promise<RestoreResult>;
}

export interface CalendarAttendee {
  readonly name?: string | null;
  /** Android only. */
  readonly email?: string | null;
  /** iOS only: a `mailto:` URL. */
  readonly url?: string | null;
  readonly type?: string;
  readonly role?: string;
  readonly status?: string;
  /** Whether the address is the device owner's. */
  readonly isCurrentUser?: boolean;
}

/** One occurrence of an event. It is a valid argument of `parseCalendarEvent`. */
export interface CalendarOccurrence {
  /** Unique per occurrence. */
  readonly id: string;
  /** Shared by all occurrences of a recurring event; `null` for a single event. */
  readonly seriesId: string | null;
  readonly platform: 'ios' | 'android';
  readonly event: {
    readonly title: string;
    /** ISO 8601. An all-day event starts at local midnight on iOS and UTC midnight on Android. */
    readonly startDate: string;
    readonly endDate: string;
    readonly allDay: boolean;
    readonly location: string | null;
    readonly notes: string | null;
    readonly url?: string | null;
  };
  readonly attendees: readonly CalendarAttendee[];
}

export interface CalendarService {
  /** Shows the system prompt, unless the user has already answered it permanently. */
  readonly requestPermission: () => Promise<'granted' | 'denied'>;
  /** Lists today and the next 30 days, ordered by start. Requires the permission. */
  readonly listUpcomingEvents: () => Promise<CalendarOccurrence[]>;
  readonly openSettings: () => Promise<void>;
}

export interface PickedDocument {
  readonly fileName: string;
  readonly mimeType: string;
  readonly sizeBytes: number;
  /**
   * The value for `FormData.append`. React Native percent-encodes its name, so send `fileName` as
   * a separate field.
   */
  readonly formDataValue: Blob;
}

export interface RemoteDocument {
  /** Absolute URL of the document's content. */
  readonly url: string;
  /** The session token, sent as a bearer header. */
  readonly token: string;
  readonly fileName: string;
  readonly mimeType: string;
  /** Always opens the share sheet, which can save the file; an Android viewer may not. */
  readonly isExport?: boolean;
}

export interface DocumentService {
  /** Resolves to `null` when the user cancels. */
  readonly pickDocument: () => Promise<PickedDocument | null>;
  /** Downloads the document and offers it to the device's apps. Rejects if the download fails. */
  readonly openDocument: (document: RemoteDocument) => Promise<void>;
}

export interface MailDraft {
  readonly recipients: readonly string[];
  readonly subject: string;
  /** Plain text. */
  readonly body: string;
}

/** Android's composer reports no outcome, so the result there is always `unknown`. */
export type MailOutcome = 'sent' | 'cancelled' | 'unknown';

export interface MailComposerService {
  readonly isAvailable: () => Promise<boolean>;
  readonly composeMail: (draft: MailDraft) => Promise<MailOutcome>;
}

export interface PrintableDocument {
  /** A complete HTML document. */
  readonly html: string;
  /** Any text; the PDF's file name is derived from it. */
  readonly title: string;
}

/** Both functions also resolve when the user dismisses the system dialog. */
export interface PdfService {
  readonly sharePdf: (document: PrintableDocument) => Promise<void>;
  readonly printPdf: (document: PrintableDocument) => Promise<void>;
}

export interface TextFile {
  /** Includes the extension. */
  readonly fileName: string;
  readonly mimeType: 'application/json' | 'text/csv';
  readonly text: string;
}

export interface DatePickerSheetContent {
  readonly picker: ReactNode;
  /** For the sheet's confirm button. */
  readonly onConfirm: () => void;
  /** For every other way of closing the sheet. */
  readonly onCancel: () => void;
}

export interface DatePickerProps {
  readonly isVisible: boolean;
  /** `date` keeps the time of day of `value`; `time` keeps its date. */
  readonly mode: 'date' | 'time';
  readonly value: Date;
  readonly accessibilityLabel: string;
  /** BCP 47 tag for month and weekday names. */
  readonly locale: string;
  readonly colorScheme: 'light' | 'dark';
  readonly accentColor: string;
  readonly onConfirm: (value: Date) => void;
  readonly onCancel: () => void;
  /** Wraps the inline picker in the app's sheet. Not called on Android, which shows a dialog. */
  readonly renderSheet: (content: DatePickerSheetContent) => ReactNode;
}

/** The services that the operating system provides, as opposed to a server or an app store. */
export type DeviceServices = Omit<Services, 'apiBaseUrl' | 'apiAdapter' | 'purchaseClient'>;
