import { create as createHttpClient, isAxiosError } from 'axios';

import { DICTIONARY_VERSION } from '@/domain/dictionary/version';

import { type LabelApi, LabelApiError, type LabelApiFailureReason } from './labelApi';
import type { components, paths } from './schema.generated';

type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 20_000;

/** Adds the JPEG at `imageUri` to `form` as the file part `fieldName`. */
export type AppendImage = (
  form: FormData,
  fieldName: string,
  imageUri: string,
) => Promise<void> | void;

declare global {
  interface FormData {
    /** React Native's own overload, which streams the file from disk. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

function appendImageFile(form: FormData, fieldName: string, imageUri: string): void {
  form.append(fieldName, { uri: imageUri, name: 'crop.jpg', type: 'image/jpeg' });
}

export function createHttpLabelApi(
  baseUrl: string,
  appendImage: AppendImage = appendImageFile,
): LabelApi {
  // React Native sends and stores cookies unless `withCredentials` is false.
  const httpClient = createHttpClient({ baseURL: baseUrl, withCredentials: false });

  async function postForm<Body>(
    path: keyof paths,
    { image, ...textFields }: Schemas['CropForm'] | Schemas['ReportForm'],
    callerSignal: AbortSignal,
  ): Promise<Partial<Body> | null> {
    // axios's `timeout` is only an idle timeout on iOS, so the deadline is an abort of our own.
    const requestController = new AbortController();
    const abortRequest = (): void => requestController.abort();
    const timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    callerSignal.addEventListener('abort', abortRequest);
    if (callerSignal.aborted) {
      abortRequest();
    }

    try {
      const form = new FormData();
      await appendImage(form, 'image', image);
      Object.entries(textFields).forEach(([name, value]) => form.append(name, value));
      const response = await httpClient.post<Body>(path, form, {
        signal: requestController.signal,
      });
      return response.data;
    } catch (error) {
      throw new LabelApiError(getFailureReason(error, callerSignal, requestController.signal));
    } finally {
      clearTimeout(timeout);
      callerSignal.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async transcribeImage(imageUri, signal) {
      const form = { image: imageUri, dictionaryVersion: DICTIONARY_VERSION };
      const body = await postForm<Schemas['Transcription']>('/v1/ai-read', form, signal);
      return requireResponseField(body?.text);
    },

    async sendReport({ imageUri, text }, signal) {
      const form = { image: imageUri, text, dictionaryVersion: DICTIONARY_VERSION };
      const body = await postForm<Schemas['ReportCreated']>('/v1/reports', form, signal);
      requireResponseField(body?.id);
    },
  };
}

function getFailureReason(
  error: unknown,
  callerSignal: AbortSignal,
  requestSignal: AbortSignal,
): LabelApiFailureReason {
  if (callerSignal.aborted) {
    return 'canceled';
  }
  if (requestSignal.aborted) {
    return 'timeout';
  }
  return isAxiosError(error) && error.response === undefined ? 'unreachable' : 'refused';
}

/** A proxy can answer 200 with a page of its own. */
function requireResponseField(value: string | undefined): string {
  if (typeof value !== 'string' || value === '') {
    throw new LabelApiError('refused');
  }
  return value;
}
