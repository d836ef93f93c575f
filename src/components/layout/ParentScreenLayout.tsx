import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { CENTERED_COLUMN, SIZE, SPACING } from '../../ui/tokens';

interface ParentScreenLayoutProps {
  title: string;
  onBack?: () => void;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set it to false when `children` is a virtualized list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every parent screen: a title, a scrolling column and an optional footer. */
export function ParentScreenLayout({
  title,
  onBack,
  footer,
  isScrollable = true,
  children,
}: ParentScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        <View style={styles.header}>
          <View style={styles.headerSide}>
            {onBack && (
              <IconButton
                glyph='back'
                label={t('common.back')}
                size={SIZE.adultTarget}
                onPress={onBack}
              />
            )}
          </View>
          <Text
            role='heading'
            variant='heading'
            align='center'
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.headerSide} />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[styles.column, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.screenMargin,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
  headerSide: { width: SIZE.adultTarget },
  column: {
    ...CENTERED_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screenMargin,
  },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
