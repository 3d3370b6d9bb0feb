import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../FormField';
import OptionSheet, { type SelectOption } from '../OptionSheet';
import PickerField from '../PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  placeholder?: string;
  isDisabled?: boolean;
}

export default function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        valueText={selectedOption?.label}
        detail={selectedOption?.detail}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
