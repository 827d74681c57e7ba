import * as z from 'zod/mini';

import { PURPOSES } from '@/domain/dictionary/purpose';
import type { Profile } from '@/domain/profile/profile';

import { type CollectionRepository, createCollectionRepository } from './collectionRepository';
import type { KeyValueStorage } from './keyValueStorage';

const profileSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  name: z.string(),
  weightKg: z.nullable(z.number()),
  birthMonth: z.prefault(z.nullable(z.string()), null),
  avoidAllergenIds: z.array(z.string()),
  avoidAdditiveIds: z.array(z.string()),
  avoidPurposes: z.prefault(z.array(z.enum(PURPOSES)), []),
  avoidWords: z.prefault(z.array(z.string()), []),
  isSelf: z.boolean(),
});

export function createProfileRepository(storage: KeyValueStorage): CollectionRepository<Profile> {
  return createCollectionRepository(storage, 'profile', profileSchema);
}
