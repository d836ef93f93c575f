import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectActiveGameEntries } from '../../store/activeProfileSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectActiveProfile, selectProfiles } from '../../store/profilesSlice';
import { selectSettings } from '../../store/settingsSlice';
import { MAX_LEVEL } from '../../types/profile';
import { ListCard } from '../../ui/components/ListCard';
import { ListRow } from '../../ui/components/ListRow';

export function HubMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { levelMode, level } = useAppSelector(selectActiveProfile);
  const gameCount = useAppSelector(selectActiveGameEntries).length;
  const nicknames = useAppSelector(selectProfiles).map(({ nickname }) => nickname);
  const { voiceEnabled, captionsEnabled } = useAppSelector(selectSettings);
  return (
    <ListCard>
      <ListRow
        glyph='level'
        tone='green'
        title={t('parent.level.title')}
        description={t(`parent.hub.levelSummary.${levelMode}`, { level, maximum: MAX_LEVEL })}
        onPress={() => navigation.navigate('Level')}
      />
      <ListRow
        glyph='history'
        tone='teal'
        title={t('parent.games.title')}
        description={t('parent.hub.gamesSummary', { count: gameCount })}
        onPress={() => navigation.navigate('GameHistory')}
      />
      <ListRow
        glyph='import'
        tone='blue'
        title={t('parent.hub.import')}
        description={t('parent.hub.importSummary')}
        onPress={() => navigation.navigate('ImportGame')}
      />
      <ListRow
        glyph='camera'
        tone='pink'
        title={t('parent.hub.scan')}
        description={t('parent.hub.scanSummary')}
        onPress={() => navigation.navigate('ScanScoresheet')}
      />
      <ListRow
        glyph='profiles'
        tone='purple'
        title={t('parent.profiles.title')}
        description={t('parent.hub.profilesSummary', {
          count: nicknames.length,
          otherNicknames: nicknames.slice(0, -1).join(', '),
          lastNickname: nicknames.at(-1),
        })}
        onPress={() => navigation.navigate('Profiles')}
      />
      <ListRow
        glyph='speaker'
        tone='orange'
        title={t('parent.sound.title')}
        description={t('parent.hub.soundSummary', {
          voice: t(voiceEnabled ? 'parent.hub.on' : 'parent.hub.off'),
          captions: t(captionsEnabled ? 'parent.hub.on' : 'parent.hub.off'),
        })}
        onPress={() => navigation.navigate('SoundSettings')}
      />
    </ListCard>
  );
}
