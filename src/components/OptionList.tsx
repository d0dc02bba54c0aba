import type { ReactElement } from 'react';

import { RowCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  figure?: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A card of mutually exclusive choices. */
export function OptionList<Value>({
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  return (
    <RowCard>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <ListRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            value={option.figure}
            role="radio"
            isChecked={isChecked}
            onPress={() => onChange(option.value)}
            accessory={
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isChecked ? 'primary' : 'textSecondary'}
              />
            }
          />
        );
      })}
    </RowCard>
  );
}
