import { useReportSeenSignals } from '@/hooks/use-signals';

/** Mounted on every screen, because the connection can return after the signal's has closed. */
export function SeenSignalReporter(): null {
  useReportSeenSignals();
  return null;
}
