import type { CrashReporter } from '@/services/platform/crash-reporter';
import { redactError } from '@/utils/redact-error';

export class FakeCrashReporter implements CrashReporter {
  userId: string | null = null;
  readonly reports: { userId: string | null; error: Error }[] = [];

  setUserId(userId: string | null): void {
    this.userId = userId;
  }

  reportError(error: unknown): void {
    this.reports.push({ userId: this.userId, error: redactError(error) });
  }
}
