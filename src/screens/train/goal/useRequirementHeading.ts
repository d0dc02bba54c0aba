import { useTranslation } from 'react-i18next';

import type { Requirement } from '../../../domain/goal';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeProfile } from '../../../i18n/profileText';
import { findProfile, getProtocol } from '../../../library/library';

/** Returns the organization and role of a goal, or "Personal goal" and its test. */
export function useRequirementHeading(requirement: Requirement): {
  title: string;
  subtitle: string;
} {
  const { t, i18n } = useTranslation();
  const { formatProtocolName } = useFormatter();
  const profile = requirement.profileId === null ? null : findProfile(requirement.profileId);
  return {
    title: requirement.source?.title ?? t('goals.personal'),
    subtitle: profile
      ? describeProfile(profile, t, i18n.language)
      : formatProtocolName(getProtocol(requirement.rhythmProtocolId)),
  };
}
