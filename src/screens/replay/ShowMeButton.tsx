import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ShowMeIcon from '../../assets/art/icons/show-me.svg';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { EDGE_WIDTH, RADIUS, SIZE } from '../../ui/tokens';

interface ShowMeButtonProps {
  disabled: boolean;
  onPress: () => void;
}

const ICON_SIZE = 54;

export function ShowMeButton({ disabled, onPress }: ShowMeButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RaisedPressable
      label={t('replay.showMe')}
      tone={disabled ? 'disabled' : 'accent'}
      disabled={disabled}
      radius={RADIUS.pill}
      edgeWidth={EDGE_WIDTH.card}
      onPress={onPress}
      style={styles.button}
    >
      <View style={disabled && styles.disabledIcon}>
        <ShowMeIcon width={ICON_SIZE} height={ICON_SIZE} />
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: SIZE.childTarget, height: SIZE.childTarget + EDGE_WIDTH.card },
  disabledIcon: { opacity: 0.4 },
});
