import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { HEIGHTS, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { getTextLength } from '@/domain/text-fields';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { FieldError } from './field-error';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  error?: string | null;
  /** Shows a grapheme counter. Longer text is kept, so that nothing typed or pasted is lost. */
  lengthLimit?: number;
  /** The label is then only spoken. */
  isLabelHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  lengthLimit,
  isLabelHidden = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = getTextLength(inputProps.value);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error ? colors.error : validBorderColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="overline" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.inputRow, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
          ]}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
        />
        {lengthLimit !== undefined && (
          <AppText
            variant="caption"
            color={length > lengthLimit ? 'error' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
            style={styles.counter}
          >
            {`${length}/${lengthLimit}`}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  inputRow: { flexDirection: 'row', borderWidth: 1, borderRadius: RADII.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHTS.field,
    padding: SPACING.lg,
    fontSize: TEXT_STYLES.body.fontSize,
    // The row's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Multiline text is top-aligned, so the padding centres a single line.
  multiline: { paddingTop: 18, paddingBottom: 18 },
  counter: { alignSelf: 'flex-end', marginEnd: SPACING.lg, marginBottom: 18 },
});
