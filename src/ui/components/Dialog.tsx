import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useColors } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';

interface DialogProps {
  /** Called on Android back and on a tap outside the dialog. */
  onDismiss: () => void;
  placement?: 'center' | 'bottom';
  children: ReactNode;
}

/** Shown while mounted. It hides with its screen, so it never covers the parental gate. */
export function Dialog({ onDismiss, placement = 'center', children }: DialogProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isScreenActive = useIsScreenActive();
  const placementStyle =
    placement === 'center'
      ? [
          styles.centeredPanel,
          { backgroundColor: colors.surface, marginBottom: insets.bottom + SPACING.lg },
        ]
      : [styles.bottomPanel, { backgroundColor: colors.background, paddingBottom: insets.bottom }];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType='fade'
      visible={isScreenActive}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior='padding'
        style={[
          styles.backdrop,
          {
            backgroundColor: colors.modalOverlay,
            justifyContent: placement === 'center' ? 'center' : 'flex-end',
          },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, { marginTop: insets.top + SPACING.lg }, placementStyle]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center' },
  panel: { flexShrink: 1, overflow: 'hidden' },
  centeredPanel: { width: '90%', maxWidth: 420, borderRadius: RADIUS.tile },
  bottomPanel: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
});
