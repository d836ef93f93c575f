import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { ProfileCoach } from '../coach/ProfileCoach';
import { ParentScreenLayout } from '../layout/ParentScreenLayout';
import { SceneryCard } from '../layout/SceneryCard';
import { useNarration } from '../../hooks/useNarration';
import { HoldButton } from './HoldButton';
import { SumChallenge } from './SumChallenge';

interface ParentalGateProps {
  onPass: () => void;
  onCancel: () => void;
}

/** A three-second hold, then a sum in words. The sum is never spoken. */
export function ParentalGate({ onPass, onCancel }: ParentalGateProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'hold' | 'sum'>('hold');
  const { isSpeaking } = useNarration({ lines: ['gate.welcome'], idleTimeoutMs: null });
  return (
    <ParentScreenLayout title={t('gate.title')} onBack={onCancel}>
      {step === 'hold' ? (
        <>
          <SceneryCard>
            {(height) => (
              <ProfileCoach
                pose='stop'
                isSpeaking={isSpeaking}
                maxHeight={height}
                maxWidth={height}
              />
            )}
          </SceneryCard>
          <Card>
            <Text variant='title' align='center'>
              {t('gate.holdButton')}
            </Text>
            <Text variant='caption' color='textSecondary' align='center'>
              {t('gate.holdStep')}
            </Text>
            <HoldButton onComplete={() => setStep('sum')} />
          </Card>
        </>
      ) : (
        <SumChallenge onSolve={onPass} onFail={() => setStep('hold')} />
      )}
    </ParentScreenLayout>
  );
}
