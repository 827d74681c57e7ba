import type { LocalizedText } from '@/domain/language';

import { createLazyGetter } from './createLazyGetter';
import publicBodies from './data/publicBodies.json';
import sourceRecords from './data/sources.json';

/** A public body's document. */
export interface Source {
  title: LocalizedText;
  url: string;
  /** The name of the public body. */
  body: LocalizedText;
}

const BODY_NAMES: Record<string, LocalizedText> = publicBodies;

export function getBodyName(bodyId: string): LocalizedText {
  const bodyName = BODY_NAMES[bodyId];
  if (bodyName === undefined) {
    throw new Error(`bodyId=${bodyId} is not in publicBodies.json`);
  }
  return bodyName;
}

const getSourcesById = createLazyGetter(
  () =>
    new Map<string, Source>(
      Object.entries(sourceRecords).map(([sourceId, { title, url, body }]) => [
        sourceId,
        { title, url, body: getBodyName(body) },
      ]),
    ),
);

export function getSource(sourceId: string): Source {
  const source = getSourcesById().get(sourceId);
  if (source === undefined) {
    throw new Error(`sourceId=${sourceId} is not in sources.json`);
  }
  return source;
}

/** Returns the health ministry's guidance against honey under 12 months of age. */
export function getHoneySource(): Source {
  return getSource('mhlw_honey');
}

/** Returns the source of the caveat that an ADI does not apply as it stands under 16 weeks. */
export function getInfantAdiSource(): Source {
  return getSource('efsa_infant_guidance');
}
