import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/components/Button';

/** Replaces the parent screens with a game, so that Back takes the child to Home. */
export function PlayGameButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openGame(): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'LiveGame', params: { nodeId: null } }],
    });
  }

  return <Button glyph='play' label={t('parent.playGame')} onPress={openGame} />;
}
