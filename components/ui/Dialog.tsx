import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { colors, radii, shadows, sizes, spacing, type IconName } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { IconTile } from './IconTile';
import { InlineNote } from './InlineNote';
import type { ModalControlProps } from './modalControlProps';

export interface DialogProps extends ModalControlProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Why the last confirmation failed. */
  error?: string | null;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the dialog, so that the owner can show an error instead. */
  onConfirm: () => void;
  /** Defaults to `onClose`. */
  onBackdropPress?: () => void;
  confirmDisabled?: boolean;
  loading?: boolean;
  destructive?: boolean;
  /** Form fields. The last one stays in view when the keyboard shortens the dialog. */
  children?: ReactNode;
}

export function Dialog({
  visible,
  onClose,
  onHidden,
  title,
  message,
  icon,
  error,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onBackdropPress,
  confirmDisabled,
  loading,
  destructive = false,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bodyRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasFields = children !== undefined;
  // Above a keyboard, stacked actions would leave no room for a field.
  const isStacked = useHasLargeText() && !hasFields;
  const actionStyle = !isStacked && styles.rowAction;
  const boundsStyle = {
    width: width - 2 * sizes.screenPadding,
    marginTop: insets.top + spacing.md,
    marginBottom: insets.bottom + spacing.md,
  };

  function scrollToLastField(): void {
    if (hasFields) bodyRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <DialogFrame
      visible={visible}
      onClose={onClose}
      onHidden={onHidden}
      onBackdropPress={onBackdropPress}
      label={title}
    >
      <View style={[styles.panel, boundsStyle]}>
        <ScrollView
          ref={bodyRef}
          onLayout={scrollToLastField}
          onContentSizeChange={scrollToLastField}
          indicatorStyle="white"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {icon && (
            <IconTile
              icon={icon}
              size={48}
              tint={destructive ? colors.destructive : colors.accentLight}
            />
          )}
          <View style={styles.text}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
          </View>
          {children}
          {error ? <InlineNote tone="error" text={error} /> : null}
        </ScrollView>
        <View style={[styles.actions, !isStacked && styles.actionRow]}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
            style={actionStyle}
          />
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            disabled={confirmDisabled}
            loading={loading}
            onPress={onConfirm}
            style={actionStyle}
          />
        </View>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: sizes.dialogWidth,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
  body: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
  text: { gap: spacing.sm },
  actions: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.md },
  actionRow: { flexDirection: 'row' },
  rowAction: { flex: 1 },
});
