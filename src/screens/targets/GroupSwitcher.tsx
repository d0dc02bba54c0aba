import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/Sheet';
import { getProfileText, type Profile } from '../../domain/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { joinFacts } from '../../i18n/joinFacts';
import { describeCategory } from '../../i18n/profileText';
import { PROFILES } from '../../library/library';

/** A group up to this size is listed on the page; a larger one opens in a sheet. */
const MAX_INLINE_COUNT = 3;

interface GroupSwitcherProps {
  profile: Profile;
  onSelect: (profileId: string) => void;
}

/** Lists the sex categories, ages and marks of the same requirement, and switches between them. */
export function GroupSwitcher({ profile, onSelect }: GroupSwitcherProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const members = PROFILES.filter(({ groupId }) => groupId === profile.groupId);
  if (members.length < 2) return null;

  const hasSeveralRoles = members.some(({ role }) => role !== profile.role);
  const options = members.map((member) => ({
    value: member.id,
    label: joinFacts([
      describeCategory(member, t),
      hasSeveralRoles && getProfileText(member, i18n.language).role,
    ]),
    description: t(`common.targetMeaning.${member.targetMeaning}`),
    figure: formatter.formatTarget(member).text,
  }));

  function selectMember(profileId: string): void {
    setIsOpen(false);
    onSelect(profileId);
  }

  const optionList = <OptionList options={options} value={profile.id} onChange={selectMember} />;
  if (members.length <= MAX_INLINE_COUNT) return optionList;
  return (
    <>
      <RowCard>
        <ListRow
          icon="people"
          title={t('targets.detail.group')}
          subtitle={t('targets.detail.groupHint', { count: members.length })}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      {isOpen && (
        <Sheet title={t('targets.detail.group')} onClose={() => setIsOpen(false)}>
          {optionList}
        </Sheet>
      )}
    </>
  );
}
