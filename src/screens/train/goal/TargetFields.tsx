import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../components/Card';
import { StepperField } from '../../../components/StepperField';
import type { GoalFormInput, GoalFormOutput } from '../../../domain/goalForm';
import type { Protocol } from '../../../domain/protocol';
import type { Notation } from '../../../domain/score';
import {
  getTargetFieldRange,
  TARGET_FIELDS,
  type TargetField,
  type TargetInput,
} from '../../../domain/targetInput';
import { useFormatter } from '../../../hooks/useFormatter';

interface TargetFieldsProps {
  control: Control<GoalFormInput, unknown, GoalFormOutput>;
  protocol: Protocol;
  notation: Notation;
  input: TargetInput;
  invalidField: TargetField | null;
}

/** The fields of a target in its organizer's notation. */
export function TargetFields({
  control,
  protocol,
  notation,
  input,
  invalidField,
}: TargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  return (
    <RowCard>
      {TARGET_FIELDS[notation].map((name) => {
        const range = getTargetFieldRange(protocol, name, input);
        const limits = { min: formatInput(range.min), max: formatInput(range.max) };
        return (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { ref, value, onChange } }) => (
              <StepperField
                ref={ref}
                label={t(`goals.editor.fields.${name}`)}
                hint={t('goals.editor.range', limits)}
                value={value}
                onChangeText={onChange}
                range={range}
                step={name === 'stages' ? 0.5 : 1}
                error={name === invalidField ? t(`goals.editor.errors.${name}`, limits) : undefined}
              />
            )}
          />
        );
      })}
    </RowCard>
  );
}
