import { createStore, type StoreApi } from 'zustand/vanilla';

import { rotateCropClockwise, roundCrop } from '@/domain/image/crop';
import { applyReadText } from '@/domain/scanDraft/applyReadText';
import {
  changePart,
  createDraft,
  createDraftPart,
  type DraftPart,
  getDraftText,
  getPhotoPartIds,
  type ScanDraft,
} from '@/domain/scanDraft/scanDraft';
import { MAX_CROP_EDGE_LENGTH } from '@/services/images/imageEditor';
import type { Services } from '@/services/services';
import { readLabelText } from '@/services/textRecognition/readLabelText';

import type { TrackEvent } from '../analyticsTracker';
import { createTaskQueue } from '../taskQueue';
import { loadDraft } from './loadDraft';
import type { ScanDraftState } from './scanDraftState';

export function createScanDraftStore(
  services: Pick<Services, 'generateId' | 'imageEditor' | 'imageStore' | 'textRecognizer'>,
  trackEvent: TrackEvent,
): StoreApi<ScanDraftState> {
  const { generateId, imageEditor, imageStore } = services;
  // One at a time, so that a rotation never deletes an image while it is being cropped.
  const enqueueImageTask = createTaskQueue();
  const latestReadsByPartId = new Map<string, Promise<string>>();
  let latestLoad: Promise<ScanDraft> | null = null;

  function deletePhoto({ photo }: DraftPart): void {
    if (photo !== null) {
      imageStore.deleteTemporaryImage(photo.image.uri);
    }
  }

  return createStore<ScanDraftState>((set, get) => {
    function findPart(partId: string): DraftPart | undefined {
      const { draft } = get();
      return draft?.isSubmitted ? undefined : draft?.parts.find(({ id }) => id === partId);
    }

    function updateDraft(update: (draft: ScanDraft) => ScanDraft): void {
      set(({ draft }) => ({ draft: draft && update(draft) }));
    }

    function updatePart(partId: string, changes: Partial<DraftPart>): void {
      updateDraft((draft) => changePart(draft, partId, changes));
    }

    /** Resolves to an empty string when the recognition fails. */
    async function recognizeCrop(partId: string): Promise<string> {
      try {
        const cropImage = await get().exportCrop(partId);
        const text = await readLabelText(services, cropImage).finally(() =>
          imageStore.deleteTemporaryImage(cropImage.uri),
        );
        trackEvent({ name: 'recognitionFinished', outcome: text === '' ? 'noText' : 'succeeded' });
        return text;
      } catch {
        trackEvent({ name: 'recognitionFinished', outcome: 'failed' });
        return '';
      }
    }

    return {
      draft: null,

      startDraft(source, photo) {
        get().discardDraft();
        const part = createDraftPart(generateId(), photo);
        set({ draft: createDraft(generateId(), source, part) });
        void get().readPart(part.id);
      },

      async startDraftFromScan(scan, getImageUri) {
        get().discardDraft();
        const load = loadDraft(services, scan, getImageUri);
        latestLoad = load;
        const draft = await load;
        if (latestLoad === load) {
          set({ draft });
        } else {
          draft.parts.forEach(deletePhoto);
        }
      },

      discardDraft() {
        latestLoad = null;
        latestReadsByPartId.clear();
        const { draft } = get();
        draft?.parts
          .filter((part) => !draft.isSubmitted || part.storedFileName !== null)
          .forEach(deletePhoto);
        set({ draft: null });
      },

      submitDraft: () => updateDraft((draft) => ({ ...draft, isSubmitted: true })),

      addPhoto(photo) {
        const part = createDraftPart(generateId(), photo);
        updateDraft((draft) => ({
          ...draft,
          parts: [...draft.parts, part],
          selectedPartId: part.id,
        }));
        void get().readPart(part.id);
      },

      removePart(partId) {
        const removedPart = findPart(partId);
        const parts = get().draft?.parts.filter((part) => part !== removedPart) ?? [];
        const lastPart = parts.at(-1);
        if (removedPart !== undefined && lastPart !== undefined) {
          updateDraft((draft) => ({ ...draft, parts, selectedPartId: lastPart.id }));
          get().commitText();
          deletePhoto(removedPart);
        }
      },

      selectPart: (partId) =>
        updateDraft((draft) =>
          getPhotoPartIds(draft).includes(partId) ? { ...draft, selectedPartId: partId } : draft,
        ),

      setCrop(partId, crop) {
        const image = findPart(partId)?.photo?.image;
        if (image !== undefined) {
          updatePart(partId, { photo: { image, crop: roundCrop(crop, image) } });
        }
      },

      rotatePhoto: (partId) =>
        enqueueImageTask(async () => {
          const sourceImage = findPart(partId)?.photo?.image;
          if (sourceImage === undefined) {
            return;
          }
          const image = await imageEditor.transformImage(sourceImage.uri, { rotationDegrees: 90 });
          const part = findPart(partId);
          if (part?.photo) {
            const crop = rotateCropClockwise(part.photo.crop, sourceImage);
            updatePart(partId, { photo: { image, crop }, storedFileName: null });
            deletePhoto(part);
          } else {
            imageStore.deleteTemporaryImage(image.uri);
          }
        }),

      exportCrop: (partId) =>
        enqueueImageTask(() => {
          const photo = findPart(partId)?.photo;
          if (!photo) {
            throw new Error(`The part with partId=${partId} has no photo`);
          }
          return imageEditor.transformImage(photo.image.uri, {
            crop: photo.crop,
            maxEdgeLength: MAX_CROP_EDGE_LENGTH,
          });
        }),

      async readPart(partId) {
        if (!findPart(partId)?.photo) {
          return;
        }
        updatePart(partId, { readStatus: 'reading' });
        const read = recognizeCrop(partId);
        latestReadsByPartId.set(partId, read);
        const text = await read;

        // An edit or an AI read since then has ended the `reading` status.
        if (
          latestReadsByPartId.get(partId) !== read ||
          findPart(partId)?.readStatus !== 'reading'
        ) {
          return;
        }
        if (text === '') {
          updatePart(partId, { readStatus: 'unreadable' });
        } else {
          updateDraft((draft) => applyReadText(draft, partId, text));
          get().commitText();
        }
      },

      applyAiText(partId, text) {
        if (findPart(partId) !== undefined) {
          updateDraft((draft) => ({ ...applyReadText(draft, partId, text), usedAi: true }));
          get().commitText();
        }
      },

      restoreEarlierText(partId) {
        updatePart(partId, {
          ...findPart(partId)?.earlierText,
          earlierText: null,
          readStatus: 'idle',
        });
        get().commitText();
      },

      editText: (partId, text) => updatePart(partId, { text, readStatus: 'idle' }),

      commitText: () => updateDraft((draft) => ({ ...draft, committedText: getDraftText(draft) })),

      setProductName: (productName) => updateDraft((draft) => ({ ...draft, productName })),

      setReportText: (partId, reportText) => updatePart(partId, { reportText }),
    };
  });
}
