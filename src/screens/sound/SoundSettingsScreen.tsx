import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProfileCoach } from '../../components/coach/ProfileCoach';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { MediaRow } from '../../components/parent/MediaRow';
import { useCardLayout } from '../../components/parent/useCardLayout';
import { useServices } from '../../context/ServicesContext';
import { useNarration } from '../../hooks/useNarration';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, settingsChanged } from '../../store/settingsSlice';
import type { ScreenProps } from '../../types/navigation';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { ListCard } from '../../ui/components/ListCard';
import { Notice } from '../../ui/components/Notice';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';
import { PrivacyCard } from './PrivacyCard';
import { SwitchRow } from './SwitchRow';
import { VolumeCard } from './VolumeCard';

const COACH_HEIGHT = 150;
const COACH_WIDTH_RATIO = 0.46;

export function SoundSettingsScreen({ navigation }: ScreenProps<'SoundSettings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { audio, playHaptic } = useServices();
  const { contentWidth } = useCardLayout();
  const { voiceVolume, voiceEnabled, captionsEnabled } = useAppSelector(selectSettings);
  const {
    caption,
    isSpeaking,
    repeatPrompt: playSample,
  } = useNarration({ lines: [], promptLines: ['settings.voiceSample'], idleTimeoutMs: null });
  return (
    <ParentScreenLayout title={t('parent.sound.title')} onBack={() => navigation.goBack()}>
      <Card tone='yellow'>
        <MediaRow
          image={
            <ProfileCoach
              pose='talking'
              isSpeaking={isSpeaking}
              maxHeight={COACH_HEIGHT}
              maxWidth={contentWidth * COACH_WIDTH_RATIO}
            />
          }
        >
          <Text variant='title'>{t('parent.sound.sample', { text: caption })}</Text>
          <Button
            glyph='play'
            label={t('parent.sound.playSample')}
            disabled={!voiceEnabled}
            onPress={playSample}
            style={styles.sampleButton}
          />
        </MediaRow>
      </Card>
      <VolumeCard
        volume={voiceVolume}
        disabled={!voiceEnabled}
        onChange={(volume) => dispatch(settingsChanged({ voiceVolume: volume }))}
        onChangeEnd={playSample}
      />
      <ListCard>
        <SwitchRow settingName='voiceEnabled' glyph='speaker' tone='orange' />
        <SwitchRow settingName='captionsEnabled' glyph='captions' tone='blue' />
        <SwitchRow
          settingName='effectsEnabled'
          glyph='soundEffects'
          tone='purple'
          onEnable={() => audio.playEffect('star')}
        />
        <SwitchRow
          settingName='hapticsEnabled'
          glyph='haptics'
          tone='pink'
          onEnable={() => playHaptic('move')}
        />
      </ListCard>
      {voiceEnabled || captionsEnabled ? (
        <Text variant='caption' color='textSecondary' align='center'>
          {t('parent.sound.voiceNote')}
        </Text>
      ) : (
        <Notice
          title={t('parent.sound.silentCoach.title')}
          message={t('parent.sound.silentCoach.message')}
        />
      )}
      <PrivacyCard />
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  sampleButton: { marginTop: SPACING.sm },
});
