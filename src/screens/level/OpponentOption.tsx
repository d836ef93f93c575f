import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OpponentPortrait } from '../../components/OpponentPortrait';
import { Chip } from '../../components/parent/Chip';
import { MediaRow } from '../../components/parent/MediaRow';
import { TitleRow } from '../../components/parent/TitleRow';
import { getOpponentId } from '../../curriculum/opponents';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { EDGE_WIDTH, RADIUS, SPACING } from '../../ui/tokens';

interface OpponentOptionProps {
  level: number;
  isSelected: boolean;
  onPress: () => void;
}

const PORTRAIT_HEIGHT = 64;

export function OpponentOption({ level, isSelected, onPress }: OpponentOptionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const opponentId = getOpponentId(level);
  const title = t('parent.level.option', { level, opponent: t(`common.opponents.${opponentId}`) });
  const description = t(`parent.level.opponents.${opponentId}`);
  return (
    <RaisedPressable
      role='radio'
      label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      tone={isSelected ? 'yellow' : 'surface'}
      radius={RADIUS.card}
      edgeWidth={EDGE_WIDTH.card}
      onPress={onPress}
      faceStyle={[styles.face, { borderColor: isSelected ? colors.primary : colors.surface }]}
    >
      <MediaRow image={<OpponentPortrait level={level} height={PORTRAIT_HEIGHT} />}>
        <TitleRow title={title} variant='button'>
          {isSelected && <Chip tone='primary' label={t('parent.level.current')} />}
        </TitleRow>
        <Text variant='caption' color={isSelected ? 'textPrimary' : 'textSecondary'}>
          {description}
        </Text>
      </MediaRow>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { padding: SPACING.sm, borderWidth: 3 },
});
