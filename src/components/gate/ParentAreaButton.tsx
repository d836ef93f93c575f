import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectHasUnreadReport } from '../../store/reportsSlice';
import { IconButton } from '../../ui/components/IconButton';
import { useColors } from '../../ui/theme';
import { RADIUS, SIZE } from '../../ui/tokens';

/** The gear. It is smaller than a child's button on purpose; a dot marks a new weekly report. */
export function ParentAreaButton(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const hasUnreadReport = useAppSelector(selectHasUnreadReport);
  return (
    <View>
      <IconButton
        glyph='settings'
        size={SIZE.adultTarget}
        label={t(hasUnreadReport ? 'home.parentsWithReport' : 'home.parents')}
        onPress={() => navigation.navigate('ParentHub')}
      />
      {hasUnreadReport && (
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.boardThreatArrow, borderColor: colors.surface },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
