import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/parent/Chip';
import { TitleRow } from '../../components/parent/TitleRow';
import { getOpponentId } from '../../curriculum/opponents';
import type { Game } from '../../types/game';
import { Text } from '../../ui/components/Text';

interface GameSummaryProps {
  game: Game;
  dateText: string;
}

export function GameSummary({ game, dateText }: GameSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { source, result, engineLevel, reviewed } = game;
  return (
    <>
      <Text variant='button'>
        {source === 'played'
          ? t(`parent.games.resultsByOpponent.${result}`, {
              opponent: t(`common.opponents.${getOpponentId(engineLevel)}`),
            })
          : t(`parent.games.results.${result}`)}
      </Text>
      <Text variant='caption' color='textSecondary'>
        {dateText}
      </Text>
      <TitleRow title={t(`parent.games.sources.${source}`)} variant='caption'>
        {reviewed && <Chip tone='success' glyph='check' label={t('parent.games.reviewed')} />}
      </TitleRow>
    </>
  );
}
