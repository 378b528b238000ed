import type { ReactNode } from "react";
import { View } from "react-native";

import { type Language, LANGUAGE_NAMES, LANGUAGES } from "@/core/i18n";

import { ListRow } from "./ListRow";
import { SelectionMark } from "./SelectionMark";
import { Sheet } from "./Sheet";
import { type SheetController, useSheet } from "./useSheet";
import { ValueRow } from "./ValueRow";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export const LANGUAGE_OPTIONS: Option<Language>[] = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

interface SelectableRowProps extends Omit<Option<unknown>, "value"> {
  isSelected: boolean;
  onPress: () => void;
  shape?: "radio" | "checkbox";
  disabled?: boolean;
}

export function SelectableRow({
  label,
  description,
  isSelected,
  shape = "radio",
  ...props
}: SelectableRowProps): ReactNode {
  return (
    <ListRow
      role={shape}
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      trailing={<SelectionMark isSelected={isSelected} shape={shape} />}
      {...props}
    />
  );
}

interface RadioGroupProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** `title` is only the accessibility label. */
export function RadioGroup<Value extends string>({
  title,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={title}>
      {options.map((option) => (
        <SelectableRow
          key={option.value}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** Selects one of a few options, and then closes. */
export function OptionSheet<Value extends string>({
  controller,
  onChange,
  ...props
}: RadioGroupProps<Value> & { controller: SheetController }): ReactNode {
  function selectOption(value: Value): void {
    onChange(value);
    controller.close();
  }

  return (
    <Sheet controller={controller} title={props.title}>
      <RadioGroup {...props} onChange={selectOption} />
    </Sheet>
  );
}

/** A form row that shows the selected option, or `valueLabel`, and opens an OptionSheet. */
export function PickerRow<Value extends string>({
  valueLabel,
  ...props
}: RadioGroupProps<Value> & { valueLabel?: string }): ReactNode {
  const sheet = useSheet();
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ValueRow
        label={props.title}
        value={valueLabel ?? selectedOption?.label ?? ""}
        onPress={sheet.open}
      />
      <OptionSheet controller={sheet} {...props} />
    </>
  );
}
