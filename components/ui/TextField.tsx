import type { ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { InlineNote } from './InlineNote';
import { InputBox } from './InputBox';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Short text opposite the label, such as a character count. */
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="overline" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {hint ? (
          <AppText variant="footnote" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      <InputBox aria-label={label} invalid={Boolean(error)} {...inputProps} />
      {error ? <InlineNote tone="error" text={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
