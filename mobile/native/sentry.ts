// Crash reports that say what broke and where in the code, and nothing about who or where on Earth.
import * as Sentry from '@sentry/react-native';

export function startCrashReports(dsn: string): (error: unknown) => void {
  Sentry.init({
    dsn,
    // Breadcrumbs would hold request URLs, and native crashes never pass `beforeSend`.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    // Both would call Sentry when nothing has crashed.
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: withoutPersonalData,
  });
  return (error) => void Sentry.captureException(error);
}

// An error's text may quote a URL, an area or a message, so only its type and stack are sent.
function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, request, breadcrumbs, extra, message, logentry, transaction, ...kept } = event;
  const values = event.exception?.values?.map(({ value, ...thrown }) => thrown);
  const { os, device } = event.contexts ?? {};
  return { ...kept, exception: { values }, contexts: { os, device: { model: device?.model } } };
}
