export interface ReportDraft {
  imageUri: string;
  text: string;
}

/** The backend. Each method sends one request, never retries, and rejects on any failure. */
export interface LabelApi {
  transcribeImage: (imageUri: string, signal: AbortSignal) => Promise<string>;
  sendReport: (report: ReportDraft, signal: AbortSignal) => Promise<void>;
}
