export { AddPhotoScreen } from './screens/AddPhotoScreen';
export { ScanScreen } from './screens/ScanScreen';
