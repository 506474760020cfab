import type {ReactNode} from 'react';

import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {OptionRow} from '@/components/OptionRow';
import {Column} from '@/components/Stack';

import {BottomSheet, type SheetVisibilityProps} from '../BottomSheet';
import type {SheetPanelProps} from '../SheetPanel';

export interface MultiSelectProps<Value> extends SheetVisibilityProps {
  values: Value[];
  onChange: (values: Value[]) => void;
}

interface MultiSelectSheetProps<Value>
  extends MultiSelectProps<Value>, SheetPanelProps {
  options: {value: Value; label: string; leading?: ReactNode}[];
}

/** Checkboxes whose changes apply immediately. Children are placed below them. */
export function MultiSelectSheet<Value extends string>({
  options,
  values,
  onChange,
  children,
  ...sheetProps
}: MultiSelectSheetProps<Value>) {
  function toggleValue(value: Value) {
    onChange(
      values.includes(value)
        ? values.filter(selectedValue => selectedValue !== value)
        : [...values, value],
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <ButtonRow>
          <Button
            label="Reset"
            variant="secondary"
            isDisabled={values.length === 0}
            onPress={() => onChange([])}
          />
          <Button label="Done" onPress={sheetProps.onClose} />
        </ButtonRow>
      }>
      <Column>
        {options.map(({value, label, leading}) => (
          <OptionRow
            key={value}
            role="checkbox"
            title={label}
            leading={leading}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
        {children}
      </Column>
    </BottomSheet>
  );
}
