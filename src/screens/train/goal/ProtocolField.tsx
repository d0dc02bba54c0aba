import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { OptionList } from '../../../components/OptionList';
import { Sheet } from '../../../components/Sheet';
import type { Protocol } from '../../../domain/protocol';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinFacts } from '../../../i18n/joinFacts';
import { PROTOCOLS } from '../../../library/library';

interface ProtocolFieldProps {
  value: Protocol;
  onChange: (protocol: Protocol) => void;
}

/** Chooses the test of a personal goal. */
export function ProtocolField({ value, onChange }: ProtocolFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatProtocolName } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function describeProtocol({ shuttleM, exactness }: Protocol): string {
    return joinFacts([t('common.lane', { shuttleM }), t(`common.exactness.${exactness}`)]);
  }

  function selectProtocol(protocol: Protocol): void {
    setIsOpen(false);
    onChange(protocol);
  }

  const options = [...PROTOCOLS]
    .sort((first, second) => first.exactness.localeCompare(second.exactness))
    .map((protocol) => ({
      value: protocol,
      label: formatProtocolName(protocol),
      description: describeProtocol(protocol),
    }));

  return (
    <>
      <RowCard>
        <ListRow
          icon="stopwatch"
          title={formatProtocolName(value)}
          subtitle={describeProtocol(value)}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      {isOpen && (
        <Sheet title={t('goals.editor.test')} onClose={() => setIsOpen(false)}>
          <OptionList options={options} value={value} onChange={selectProtocol} />
        </Sheet>
      )}
    </>
  );
}
