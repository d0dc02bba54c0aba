import { z } from 'zod';

import type { Exactness } from './protocol';
import type { Notation, Score } from './score';

export const sexCategorySchema = z.enum(['male', 'female', 'any', 'unspecified']);
export type SexCategory = z.infer<typeof sexCategorySchema>;

export const testTypeSchema = z.enum(['beep', 'bleep', 'pacer', 'shuttle']);
type TestType = z.infer<typeof testTypeSchema>;

export const sourceStatusSchema = z.enum(['verified', 'reported', 'outdated']);
type SourceStatus = z.infer<typeof sourceStatusSchema>;

/** Only `minimumPass` is a pass mark. */
export const targetMeaningSchema = z.enum([
  'minimumPass',
  'componentMinimum',
  'scoreMark',
  'topScore',
  'recommended',
  'healthBenchmark',
]);
export type TargetMeaning = z.infer<typeof targetMeaningSchema>;

export const runningRefSchema = z.object({
  distanceM: z.int().positive(),
  durationS: z.int().positive(),
  paceSPerKm: z.int().positive(),
});
export type RunningRef = z.infer<typeof runningRefSchema>;

export interface ReferenceLink {
  label: string;
  url: string;
  official: boolean;
}

/** Inclusive ages; null is an open end. */
export interface AgeRange {
  min: number | null;
  max: number | null;
}

export interface ProfileText {
  role: string;
  region: string | null;
  applicability: string;
}

/** One sourced requirement. docs/library.md describes each field. */
export interface Profile extends ProfileText {
  id: string;
  groupId: string;
  organization: string;
  country: string;
  testType: TestType;
  sexCategory: SexCategory;
  ageRange: AgeRange | null;
  notation: Notation;
  targetLevel: number;
  targetShuttle: number;
  targetStages: number | null;
  targetMeaning: TargetMeaning;
  protocolId: string | null;
  rhythmProtocolId: string;
  exactness: Exactness;
  sourceStatus: SourceStatus;
  sourceDate: string | null;
  links: ReferenceLink[];
  runningRef: RunningRef | null;
  searchTerms: string[];
  translations: Record<string, ProfileText>;
  libraryVersion: number;
}

/** Returns the target of a profile or a goal. */
export function getTarget(owner: { targetLevel: number; targetShuttle: number }): Score {
  return { level: owner.targetLevel, shuttle: owner.targetShuttle };
}

/** Returns the text of `profile` in `language`, or in English when it has no translation. */
export function getProfileText(profile: Profile, language: string): ProfileText {
  return profile.translations[language] ?? profile;
}
