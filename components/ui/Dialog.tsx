import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing, type IconName } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { InlineNote } from './InlineNote';
import { ModalFrame, type ModalControlProps } from './ModalFrame';

const STACKED_ACTIONS_FONT_SCALE = 1.3;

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
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isStacked = fontScale >= STACKED_ACTIONS_FONT_SCALE;
  const actionStyle = !isStacked && styles.rowAction;
  const boundsStyle = {
    width: width - 2 * sizes.screenPadding,
    marginVertical: insets.top + spacing.md,
  };

  return (
    <ModalFrame
      visible={visible}
      onClose={onClose}
      onHidden={onHidden}
      onBackdropPress={onBackdropPress}
      label={title}
      placement="center"
    >
      <View style={[styles.panel, boundsStyle]}>
        <ScrollView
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
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: sizes.dialogWidth,
    flexShrink: 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
  body: { gap: spacing.lg, padding: spacing.xl },
  text: { gap: spacing.sm },
  actions: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  actionRow: { flexDirection: 'row' },
  rowAction: { flex: 1 },
});
