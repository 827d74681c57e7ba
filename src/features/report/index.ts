export { ReportSheet } from './components/ReportSheet';
export { type ReportUpload, useReport } from './hooks/useReport';
