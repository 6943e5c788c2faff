import { foldText } from '@craftsman/domain/text/fold-text';
import { useState, type ReactNode } from 'react';
import { PickerSheet } from '../overlays/picker-sheet';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

const MIN_OPTION_COUNT_FOR_SEARCH = 10;

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  /** Supported by `SegmentedField` only. */
  disabled?: boolean;
}

export interface OptionFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one of a fixed set of options in a sheet, which has a search field if the set is large. */
export function OptionSheetField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');

  function listMatches(): (Option<Value> & { id: string })[] {
    return options
      .filter(({ label, description = '' }) =>
        foldText(`${label} ${description}`).includes(foldText(search)),
      )
      .map((option) => ({ ...option, id: option.value }));
  }

  function closeSheet(): void {
    setIsOpen(false);
    setSearch('');
  }

  function selectOption(option: Option<Value>): void {
    closeSheet();
    onChange(option.value);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          items={listMatches()}
          describeItem={(option) => ({ title: option.label, subtitle: option.description })}
          selectedId={value}
          search={
            options.length >= MIN_OPTION_COUNT_FOR_SEARCH
              ? { value: search, onChange: setSearch }
              : undefined
          }
          onSelect={selectOption}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
