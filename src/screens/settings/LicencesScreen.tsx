import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { GroupLabel } from '../../components/Heading';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useScreenTitle } from '../../hooks/useScreenTitle';
// Written by `npm run generate:licences`.
import licences from './licences.json';

type LicenceEntry = (typeof licences.packages)[number];

const GROUPS = ['fonts', 'packages'] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState<LicenceEntry | null>(null);
  useScreenTitle(t('settings.licences.title'));
  return (
    <Screen>
      <AppText color="textSecondary">{t('settings.licences.introduction')}</AppText>
      {GROUPS.map((group) => (
        <Fragment key={group}>
          <GroupLabel title={t(`settings.licences.${group}`)} />
          <RowCard>
            {licences[group].map((entry) => (
              <ListRow
                key={entry.name}
                title={entry.name}
                subtitle={entry.licence}
                onPress={() => setOpenEntry(entry)}
              />
            ))}
          </RowCard>
        </Fragment>
      ))}
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <Card title={openEntry.licence}>
            {openEntry.copyright !== '' && <AppText variant="label">{openEntry.copyright}</AppText>}
            <AppText color="textSecondary">{licences.texts[openEntry.textIndex]}</AppText>
          </Card>
        </Sheet>
      )}
    </Screen>
  );
}
