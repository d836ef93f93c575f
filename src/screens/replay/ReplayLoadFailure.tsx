import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoachMessageLayout } from '../../components/layout/CoachMessageLayout';
import { useNarration } from '../../hooks/useNarration';
import { IconButton } from '../../ui/components/IconButton';

interface ReplayLoadFailureProps {
  onRetry: () => void;
  onBack: () => void;
}

export function ReplayLoadFailure({ onRetry, onBack }: ReplayLoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const narration = useNarration({ lines: ['replay.loadFailed'] });
  return (
    <CoachMessageLayout narration={narration} pose='thinking' onBack={onBack}>
      <IconButton glyph='retry' tone='primary' label={t('common.retry')} onPress={onRetry} />
    </CoachMessageLayout>
  );
}
