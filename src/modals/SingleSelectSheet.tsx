import {OptionRow} from '@/components/OptionRow';
import {Column} from '@/components/Stack';

import {BottomSheet, type SheetVisibilityProps} from './BottomSheet';

export interface SingleSelectProps<Value> extends SheetVisibilityProps {
  value: Value;
  onChange: (value: Value) => void;
}

interface SingleSelectSheetProps<Value> extends SingleSelectProps<Value> {
  title: string;
  options: {value: Value; label: string}[];
}

/** Radio buttons. Selecting one calls `onClose`, then `onChange`. */
export function SingleSelectSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SingleSelectSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <Column role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={option.label}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
