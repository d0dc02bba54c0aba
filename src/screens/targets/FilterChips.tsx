import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, ChipScroller } from '../../components/Chip';
import { OptionList, type Option } from '../../components/OptionList';
import { Sheet } from '../../components/Sheet';
import { sexCategorySchema } from '../../domain/profile';
import type { ProfileFilter } from '../../domain/profileSearch';
import { getCountryName } from '../../i18n/profileText';

const AVAILABILITIES = ['EXACT', 'GENERAL', 'runningRef'] as const;

interface FilterChipsProps {
  countries: string[];
  filter: ProfileFilter;
  onChange: (filter: ProfileFilter) => void;
}

export function FilterChips({ countries, filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      <FilterChip
        title={t('targets.filter.country')}
        options={countries.map((value) => ({ value, label: getCountryName(value, t) }))}
        value={filter.country}
        onChange={(country) => onChange({ ...filter, country })}
      />
      <FilterChip
        title={t('targets.filter.sex')}
        options={sexCategorySchema.options.map((value) => ({
          value,
          label: t(`targets.sex.${value}`),
        }))}
        value={filter.sexCategories?.[0] ?? null}
        onChange={(sex) => onChange({ ...filter, sexCategories: sex && [sex] })}
      />
      <FilterChip
        title={t('targets.filter.availability')}
        options={AVAILABILITIES.map((value) => ({
          value,
          label: t(`targets.availability.${value}`),
          description: t(`targets.availabilityHint.${value}`),
        }))}
        value={filter.availability}
        onChange={(availability) => onChange({ ...filter, availability })}
      />
    </ChipScroller>
  );
}

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterChip<Value>({
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openOptions(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(selectedValue: Value | null): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? title}
        isSelected={value !== null}
        opensOptions
        onPress={openOptions}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <OptionList
            options={[{ value: null, label: t('targets.filter.all') }, ...options]}
            value={value}
            onChange={selectOption}
          />
        </Sheet>
      )}
    </>
  );
}
