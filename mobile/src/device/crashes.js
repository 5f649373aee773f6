// Crash reports through Sentry. A build with no DSN never starts it, and `report` then does nothing.
import * as Sentry from '@sentry/react-native';
import { withoutPersonalData } from './crashEvent.js';

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

if (dsn) {
  Sentry.init({
    dsn,
    beforeSend: withoutPersonalData,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // Events made by the native SDKs do not pass through beforeSend, so their messages could not be withheld.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    // Her data plan is spent only when something has gone wrong.
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });
}

export const crashes = { report: (error) => void Sentry.captureException(error) };
