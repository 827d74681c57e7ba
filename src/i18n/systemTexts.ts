import type { Language } from '@/domain/language';

/** Text that the operating system shows. app.config.ts builds it into the native projects. */
export interface SystemTexts {
  appName: string;
  cameraPermission: string;
  photoLibraryPermission: string;
  trackingPermission: string;
}

export const systemTexts: Record<Language, SystemTexts> = {
  ja: {
    appName: 'ラベルみっけ',
    cameraPermission: '食品ラベルの文字を端末の中で読み取るために、カメラを使います。',
    photoLibraryPermission: '選んだ写真から、食品ラベルの文字を端末の中で読み取ります。',
    trackingPermission:
      'どちらを選んでも、すべての機能を使えます。広告は表示せず、写真やラベルの内容をトラッキングに使うこともありません。',
  },
  en: {
    appName: 'Label Mikke',
    cameraPermission: 'The camera is used to read food labels on this phone.',
    photoLibraryPermission: 'The photo you choose is used to read its food label on this phone.',
    trackingPermission:
      'Every feature works whichever you choose. There are no ads, and your photos and labels are never used for tracking.',
  },
};
