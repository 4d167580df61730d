import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InlineNote, type InlineNoteProps } from './InlineNote';
import { useSwipeToClose } from './useSwipeToClose';

const MAX_CENTERED_HEIGHT = 820;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** A control between the title and Close. */
  trailing?: ReactNode;
  /** Pinned above `footer`. */
  message?: InlineNoteProps | null;
  /** Pinned below the body. */
  footer?: ReactNode;
  /** Pass false when `children` hold their own list: they get the full height and no padding. */
  scrollable?: boolean;
  children: ReactNode;
}

/** A sheet's header, scrolling body and pinned footer. */
export const SheetPanel = memo(function SheetPanel({
  title,
  subtitle,
  onClose,
  trailing,
  message,
  footer,
  scrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const { gesture, translateY } = useSwipeToClose(onClose, !isTablet);
  const placementStyle = isTablet
    ? [styles.centered, { marginVertical: insets.top + spacing.xl }]
    : {
        marginTop: insets.top + spacing.md,
        paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.xl),
      };

  return (
    <Animated.View
      style={[
        styles.panel,
        placementStyle,
        !scrollable && styles.fill,
        { transform: [{ translateY }] },
      ]}
    >
      {!isTablet && <View style={styles.handle} />}
      <View style={styles.header}>
        <View style={styles.fill}>
          <GestureDetector gesture={gesture}>
            <View style={styles.titleArea}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
          </GestureDetector>
        </View>
        <View style={styles.headerControls}>
          {trailing}
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="glass"
            size={32}
            iconSize={18}
            onPress={onClose}
          />
        </View>
      </View>
      {scrollable ? (
        <ScrollView
          // A body of plain text must still scroll with a keyboard.
          tabIndex={0}
          alwaysBounceVertical={false}
          indicatorStyle="white"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {message || footer ? (
        <View style={styles.footer}>
          {message && <InlineNote {...message} />}
          {footer}
        </View>
      ) : null}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  centered: {
    maxWidth: sizes.sheetWidth,
    maxHeight: MAX_CENTERED_HEIGHT,
    paddingBottom: spacing.xl,
    borderRadius: radii.sheet,
  },
  handle: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    pointerEvents: 'none',
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titleArea: { paddingTop: 29, paddingBottom: spacing.lg, paddingLeft: sizes.screenPadding },
  headerControls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 20,
    paddingRight: 18,
  },
  body: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.xs },
  footer: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: sizes.screenPadding },
});
