import { createLazyGetter } from '@/domain/caching/createLazyGetter';
import type { LocalizedText } from '@/domain/language';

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

/** Keeps the first source for each URL. */
export function deduplicateSources(sources: Source[]): Source[] {
  const urls = sources.map(({ url }) => url);
  return sources.filter(({ url }, index) => urls.indexOf(url) === index);
}

/** Returns the health ministry's guidance against honey under 12 months of age. */
export function getHoneySource(): Source {
  return getSource('mhlw_honey');
}

/** Returns EFSA's guidance on applying an ADI to infants younger than 16 weeks. */
export function getInfantAdiSource(): Source {
  return getSource('efsa_infant_guidance');
}
