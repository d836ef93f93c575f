import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ShowMeIcon from '../../assets/art/icons/show-me.svg';
import { IconButton } from '../../ui/components/IconButton';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { EDGE_WIDTH, RADIUS, SIZE } from '../../ui/tokens';

interface PlaybackControlsProps {
  canReveal: boolean;
  onReveal: () => void;
  onSkip: () => void;
}

interface FinishedControlsProps {
  onDone: () => void;
  onRestart: () => void;
}

const SHOW_ME_ICON_SIZE = 54;

export function PlaybackControls({
  canReveal,
  onReveal,
  onSkip,
}: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RaisedPressable
        label={t('replay.showMe')}
        tone={canReveal ? 'accent' : 'disabled'}
        disabled={!canReveal}
        radius={RADIUS.pill}
        edgeWidth={EDGE_WIDTH.card}
        onPress={onReveal}
        style={styles.mainButton}
      >
        <View style={!canReveal && styles.disabledIcon}>
          <ShowMeIcon width={SHOW_ME_ICON_SIZE} height={SHOW_ME_ICON_SIZE} />
        </View>
      </RaisedPressable>
      <IconButton glyph='fastForward' label={t('replay.skip')} onPress={onSkip} />
    </>
  );
}

export function FinishedControls({ onDone, onRestart }: FinishedControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        glyph='check'
        tone='primary'
        label={t('replay.done')}
        onPress={onDone}
        style={styles.mainButton}
      />
      <IconButton glyph='replay' label={t('replay.watchAgain')} onPress={onRestart} />
    </>
  );
}

const styles = StyleSheet.create({
  mainButton: {
    flexGrow: 1,
    minWidth: SIZE.childTarget,
    height: SIZE.childTarget + EDGE_WIDTH.card,
  },
  disabledIcon: { opacity: 0.4 },
});
