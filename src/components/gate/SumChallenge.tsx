import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';
import { ProfileCoach } from '../coach/ProfileCoach';
import { createGateSum } from './createGateSum';
import { Keypad } from './Keypad';

interface SumChallengeProps {
  onSolve: () => void;
  /** Called after `MAX_ATTEMPT_COUNT` wrong answers. */
  onFail: () => void;
}

const MAX_ATTEMPT_COUNT = 3;
const MAX_ANSWER_LENGTH = 3;

export function SumChallenge({ onSolve, onFail }: SumChallengeProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { random } = useServices();
  const [sum, setSum] = useState(() => createGateSum(random));
  const [answer, setAnswer] = useState('');
  const [attemptNumber, setAttemptNumber] = useState(1);
  const hasWrongAnswer = attemptNumber > 1;
  useAnnouncement(hasWrongAnswer ? t('gate.wrongAnswer') : undefined);

  function spellNumber(value: number): string {
    const smallNumbers = t('gate.smallNumbers', { returnObjects: true });
    const tens = t('gate.tens', { returnObjects: true });
    return smallNumbers[value] ?? `${tens[Math.floor(value / 10)]}-${smallNumbers[value % 10]}`;
  }

  function submitAnswer(): void {
    if (Number(answer) === sum.total) {
      onSolve();
    } else if (attemptNumber === MAX_ATTEMPT_COUNT) {
      onFail();
    } else {
      setSum(createGateSum(random, sum.total));
      setAnswer('');
      setAttemptNumber(attemptNumber + 1);
    }
  }

  const [first, second] = sum.addends.map(spellNumber);
  return (
    <>
      <Card>
        <View style={styles.question}>
          <View style={styles.questionText}>
            <Text variant='caption' color={hasWrongAnswer ? 'danger' : 'textSecondary'}>
              {t(hasWrongAnswer ? 'gate.wrongAnswer' : 'gate.sumStep')}
            </Text>
            <Text variant='heading' maxFontSizeMultiplier={1.5}>
              {t('gate.question', { first, second })}
            </Text>
          </View>
          <ProfileCoach pose='thinking' maxHeight={112} maxWidth={96} />
        </View>
        <View
          accessible
          aria-label={t('gate.answer', { answer })}
          style={[
            styles.answer,
            { backgroundColor: colors.surfaceInset, borderColor: colors.border },
          ]}
        >
          <Text variant='display'>{answer}</Text>
          <View style={[styles.caret, { backgroundColor: colors.primary }]} />
        </View>
      </Card>
      <Keypad value={answer} onChange={(value) => setAnswer(value.slice(0, MAX_ANSWER_LENGTH))} />
      <Button label={t('common.continue')} disabled={answer === ''} onPress={submitAnswer} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'center' },
  questionText: { flex: 1, gap: SPACING.sm },
  answer: {
    minHeight: SIZE.adultButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  caret: { width: 2, height: 28 },
});
