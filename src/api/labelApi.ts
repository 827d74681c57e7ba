export interface ReportDraft {
  imageUri: string;
  text: string;
}

/** The backend. Each method sends one request, never retries, and rejects with a `LabelApiError`. */
export interface LabelApi {
  transcribeImage: (imageUri: string, signal: AbortSignal) => Promise<string>;
  sendReport: (report: ReportDraft, signal: AbortSignal) => Promise<void>;
}

export type LabelApiFailureReason = 'unreachable' | 'timeout' | 'refused' | 'canceled';

export class LabelApiError extends Error {
  readonly reason: LabelApiFailureReason;

  constructor(reason: LabelApiFailureReason) {
    super(`Request failed with reason=${reason}`);
    this.name = 'LabelApiError';
    this.reason = reason;
  }
}
