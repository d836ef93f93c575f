import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { SIZE } from '../../ui/tokens';
import { CoachCharacter } from '../coach/CoachCharacter';
import { ParentScreenLayout } from './ParentScreenLayout';
import { SceneryCard } from './SceneryCard';

interface RetryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  onBack?: () => void;
}

/** A full-screen error state. It reads nothing from the store, so it also works before launch. */
export function RetryScreen({ title, message, onRetry, onBack }: RetryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ParentScreenLayout
      title={t('common.appName')}
      onBack={onBack}
      footer={
        <Button glyph='retry' label={t('common.retry')} onPress={onRetry} style={styles.button} />
      }
    >
      <SceneryCard>
        {(height) => <CoachCharacter avatarColor='orange' pose='thinking' maxHeight={height} />}
      </SceneryCard>
      <Card>
        <Text role='alert' variant='heading' align='center'>
          {title}
        </Text>
        <Text color='textSecondary' align='center'>
          {message}
        </Text>
      </Card>
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.childTarget },
});
