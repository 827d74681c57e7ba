import type { LabelApi, ReportDraft } from '@/api/labelApi';

export interface FakeLabelApi extends LabelApi {
  transcribedImageUris: string[];
  reports: ReportDraft[];
}

export function createFakeLabelApi(): FakeLabelApi {
  const api: FakeLabelApi = {
    transcribedImageUris: [],
    reports: [],
    async transcribeImage(imageUri) {
      api.transcribedImageUris.push(imageUri);
      return '砂糖、小麦粉/乳化剤';
    },
    async sendReport(report) {
      api.reports.push(report);
    },
  };
  return api;
}
