import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Narration } from '../../hooks/useNarration';
import { IconButton } from '../../ui/components/IconButton';
import { SIZE, SPACING } from '../../ui/tokens';

interface ChildScreenLayoutProps {
  narration: Narration;
  /** Fills the whole screen behind the header, usually with `Scenery`. */
  background: ReactNode;
  onBack?: () => void;
  /** Replaces the back button. */
  headerLeft?: ReactNode;
  headerCenter?: ReactNode;
  /** Called at the start of every touch on the screen. */
  onTouch?: () => void;
  /** Fills the safe area below the header. */
  children?: ReactNode;
}

export const CHILD_HEADER_HEIGHT = 80;

/** The frame of every child screen: back at top left and the speaker at top right. */
export function ChildScreenLayout({
  narration,
  background,
  onBack,
  headerLeft,
  headerCenter,
  onTouch,
  children,
}: ChildScreenLayoutProps): ReactElement {
  const { t } = useTranslation();

  /** Returns false, so that the touch still reaches its target. */
  function observeTouch(): boolean {
    narration.restartIdleTimeout();
    onTouch?.();
    return false;
  }

  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={observeTouch}>
      {background}
      <SafeAreaView style={styles.content}>
        <View style={styles.header}>
          <View style={styles.headerSide}>
            {onBack ? (
              <IconButton glyph='back' label={t('common.back')} onPress={onBack} />
            ) : (
              headerLeft
            )}
          </View>
          <View style={styles.headerCenter}>{headerCenter}</View>
          <IconButton
            glyph='speaker'
            tone='accent'
            label={t('common.repeat')}
            onPress={narration.repeatPrompt}
          />
        </View>
        <View style={styles.content}>{children}</View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'box-none' },
  header: {
    zIndex: 1,
    height: CHILD_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.screenMargin,
    pointerEvents: 'box-none',
  },
  headerSide: { width: SIZE.childTarget, alignItems: 'flex-start' },
  headerCenter: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
