import type { LabelApi, ReportDraft } from '@/api/labelApi';

export interface FakeLabelApi extends LabelApi {
  transcription: string;
  transcribedImageUris: string[];
  reports: ReportDraft[];
}

export function createFakeLabelApi(): FakeLabelApi {
  const api: FakeLabelApi = {
    transcription: '砂糖、小麦粉/乳化剤',
    transcribedImageUris: [],
    reports: [],
    async transcribeImage(imageUri) {
      api.transcribedImageUris.push(imageUri);
      return api.transcription;
    },
    async sendReport(report) {
      api.reports.push(report);
    },
  };
  return api;
}
