import * as v from 'valibot';

import { getNextUpdatedAt } from '@/domain/edit-time';
import { PROFILE_ID, profileSchema, type Profile } from '@/domain/records';

import { updateCatalog } from './record-writes';
import type { Runtime } from './runtime';

type ProfileChanges = Partial<Pick<Profile, 'firstName' | 'voice' | 'personalWord'>>;

/** Ends onboarding. `updatedAt` is 0, so that an edit from another device wins over the defaults. */
export function createProfile(runtime: Runtime, firstName: string): void {
  updateCatalog(runtime, (catalog, { now }) => ({
    ...catalog,
    profile: v.parse(profileSchema, {
      id: PROFILE_ID,
      firstName,
      voice: 'balanced',
      personalWord: null,
      createdAt: now,
      updatedAt: 0,
    }),
  }));
}

/** Throws when a changed value is invalid. Does nothing before onboarding. */
export function updateProfile(runtime: Runtime, changes: ProfileChanges): void {
  updateCatalog(runtime, (catalog, { now }) => {
    if (!catalog.profile) return catalog;

    const updatedAt = getNextUpdatedAt(catalog.profile, now);
    const profile = v.parse(profileSchema, { ...catalog.profile, ...changes, updatedAt });
    return { ...catalog, profile };
  });
}
