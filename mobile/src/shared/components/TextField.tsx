import { type ReactNode, type Ref, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { TextInput, type TextInputProps, View } from "react-native";

import { type Language, useLanguage } from "@/core/i18n";
import {
  createStyles,
  getTextStyle,
  MIN_TOUCH_SIZE,
  spacing,
  useInputColors,
  useHasTwoPanes,
} from "@/core/theme";

import { formatNumber } from "../format";
import { countCharacters } from "../text";
import { InlineError } from "./InlineError";
import { Text } from "./Text";

// 8 and 16 lines of a multiline input.
const PHONE_MAX_HEIGHT = 224;
const TABLET_MAX_HEIGHT = 432;

// `maxLength` is omitted because truncating a value breaks CJK composition and loses pasted text.
interface TextFieldProps extends Omit<TextInputProps, "maxLength"> {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field under a section title. Screen readers still announce `label`. */
  isLabelHidden?: boolean;
  value: string;
  hint?: string;
  /** A worded message or a thrown error. */
  error?: unknown;
  /** Shows a character count against this limit. */
  characterLimit?: number;
  language?: Language;
}

/** An underlined input or, with `multiline`, a framed one in the document font. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  language,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const inputColors = useInputColors();
  const interfaceLanguage = useLanguage();
  const maxHeight = useHasTwoPanes() ? TABLET_MAX_HEIGHT : PHONE_MAX_HEIGHT;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isLabelHidden && styles.unlabelled]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          {characterLimit !== undefined && (
            <CharacterCount text={props.value} limit={characterLimit} />
          )}
        </View>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={hint}
        {...inputColors}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          props.multiline
            ? [getTextStyle("document", language ?? interfaceLanguage), styles.multiline]
            : styles.singleLine,
          props.multiline && props.scrollEnabled !== false && { maxHeight },
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        {...props}
      />
      <InlineError error={error} />
      {!error && !!hint && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

function CharacterCount({ text, limit }: { text: string; limit: number }): ReactNode {
  const count = countCharacters(text);
  return (
    <Text variant="numericSmall" color={count > limit ? "accent" : "textMuted"}>
      {`${formatNumber(count)} / ${formatNumber(limit)}`}
    </Text>
  );
}

interface FormTextFieldProps<Fields extends FieldValues> extends Omit<TextFieldProps, "value"> {
  control: Control<Fields>;
  name: FieldPathByValue<Fields, string>;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Fields extends FieldValues>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Fields>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  field: { marginTop: spacing.lg, gap: 6 },
  unlabelled: { marginTop: 0 },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  singleLine: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -6,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  multiline: {
    minHeight: 172,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: "top",
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.accent },
}));
