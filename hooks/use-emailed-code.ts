import { useState } from 'react';

import { CODE_LENGTH } from '@/constants/limits';
import { hasErrorCode } from '@/services/api/errors';

interface EmailedCode {
  code: string;
  setCode: (code: string) => void;
  /** Whether the server has refused `code`. */
  isRefused: boolean;
  /** False for a refused code, because sending it again would use up one of the five attempts. */
  canSubmitCode: (code: string) => boolean;
  /** Awaits a `request` that carries `code`. It records a refusal, and rethrows every error. */
  trackAttempt: (code: string, request: Promise<void>) => Promise<void>;
}

export function useEmailedCode(): EmailedCode {
  const [code, setCode] = useState('');
  const [refusedCodes, setRefusedCodes] = useState<string[]>([]);

  return {
    code,
    setCode,
    isRefused: refusedCodes.includes(code),
    canSubmitCode: (typedCode) =>
      typedCode.length === CODE_LENGTH && !refusedCodes.includes(typedCode),
    async trackAttempt(sentCode, request) {
      try {
        await request;
      } catch (error) {
        if (hasErrorCode(error, 'invalid_code')) setRefusedCodes((codes) => [...codes, sentCode]);
        throw error;
      }
    },
  };
}
