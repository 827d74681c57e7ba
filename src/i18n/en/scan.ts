import type { scan as japanese } from '../ja/scan';

export const scan: typeof japanese = {
  shutter: 'Photograph the label',
  lockedHint: 'Opens Premium',
  fromPhoto: 'From photo',
  typeText: 'Type text',
  frameHint: 'Fit the ingredient list in the frame',
  addPhotoHint: 'Fit the rest of the list in the frame',
  turnTorchOn: 'Turn the torch on',
  turnTorchOff: 'Turn the torch off',
  captureFailed: "Couldn't take the photo. Try again.",
  photoUnreadable: "Couldn't open the photo",
  camera: {
    notAsked: {
      title: 'Read labels with the camera',
      message: "Next, we'll ask for camera access. The text is read on this phone.",
      action: 'Continue',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Allow the camera in Settings to scan a label. You can also read a photo.',
      action: 'Open settings',
    },
    failed: {
      title: "Couldn't start the camera",
      message: 'Another app may be using it. You can also read a photo.',
      action: '$t(common.retry)',
    },
  },
  tips: {
    title: 'Tips for a clear read',
    goodExample: 'Straight, close',
    badExample: 'Tilted, blurry',
    goodExampleLabel: 'Good example: straight and close',
    badExampleLabel: 'Poor example: tilted and blurry',
    flatten: 'Smooth out creases',
    avoidGlare: 'Avoid glare',
    includeNotes: 'Include notes outside the table',
    dismiss: 'Got it',
  },
};
