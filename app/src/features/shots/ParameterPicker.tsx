import { PARAMETER_NAMES, PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { FieldButton } from '../../ui/FieldButton';
import { OptionSheet } from '../../ui/OptionSheet';

const OPTIONS = PARAMETER_NAMES.map((value) => ({ value, title: PARAMETERS[value].label }));

interface ParameterPickerProps {
  label: string;
  /** Shows `label` above the field, as in a form. */
  isLabelVisible?: boolean;
  value: ParameterName;
  onChange: (name: ParameterName) => void;
}

/** A field that opens a sheet of the 11 parameters. */
export function ParameterPicker({
  label,
  isLabelVisible,
  value,
  onChange,
}: ParameterPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={label}
        isLabelHidden={!isLabelVisible}
        value={PARAMETERS[value].label}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={OPTIONS}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
