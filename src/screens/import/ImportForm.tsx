import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { ProfileCoach } from '../../components/coach/ProfileCoach';
import { SceneryCard } from '../../components/layout/SceneryCard';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Glyph } from '../../ui/components/Glyph';
import { ListCard } from '../../ui/components/ListCard';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { TextField } from '../../ui/components/TextField';
import { SIZE, SPACING } from '../../ui/tokens';
import { ImportErrorNotice } from './ImportErrorNotice';
import type { GameImport } from './useImportGame';

const MAX_COACH_WIDTH = 132;

export function ImportForm({
  state,
  fieldText,
  changeFieldText,
  importFieldText,
  importClipboardText,
  importPickedFile,
}: GameImport): ReactElement {
  const { t } = useTranslation();
  const isLoading = state.phase === 'loading';
  const canRetry = state.phase === 'failed' && state.error.reason === 'unavailable';
  const submitLabel = t(canRetry ? 'common.retry' : 'importGame.submit');

  return (
    <>
      <Card>
        <TextField
          label={t('importGame.fieldLabel')}
          placeholder={t('importGame.fieldPlaceholder')}
          value={fieldText}
          onChangeText={changeFieldText}
          multiline
          autoCapitalize='none'
          autoCorrect={false}
          style={styles.input}
          leading={
            <View style={styles.fieldIcon}>
              <Glyph name='link' color='textSecondary' />
            </View>
          }
          trailing={
            fieldText !== '' && (
              <Pressable
                role='button'
                aria-label={t('importGame.clear')}
                onPress={() => changeFieldText('')}
                style={({ pressed }) => [styles.fieldIcon, pressed && styles.pressed]}
              >
                <Glyph name='close' size={20} />
              </Pressable>
            )
          }
        />
        {state.phase === 'failed' && <ImportErrorNotice error={state.error} />}
        <Button
          glyph={canRetry ? 'retry' : undefined}
          label={isLoading ? t('importGame.loading') : submitLabel}
          isBusy={isLoading}
          onPress={importFieldText}
        />
      </Card>
      <ListCard>
        <ListRow
          glyph='paste'
          tone='blue'
          title={t('importGame.paste.title')}
          description={t('importGame.paste.description')}
          onPress={importClipboardText}
        />
        <ListRow
          glyph='file'
          tone='green'
          title={t('importGame.pickFile.title')}
          description={t('importGame.pickFile.description')}
          onPress={importPickedFile}
        />
      </ListCard>
      <SceneryCard>
        {(height) => (
          <View style={styles.hint}>
            <ProfileCoach maxHeight={height} maxWidth={MAX_COACH_WIDTH} />
            <Card style={styles.hintCard}>
              <Text variant='caption' maxFontSizeMultiplier={1.2}>
                {t('importGame.shareHint')}
              </Text>
            </Card>
          </View>
        )}
      </SceneryCard>
    </>
  );
}

const styles = StyleSheet.create({
  // Four lines at most, so the field and its button fit above the keyboard of a small phone.
  input: { minHeight: 88, maxHeight: 108, textAlignVertical: 'top' },
  fieldIcon: {
    width: SIZE.adultTarget,
    height: SIZE.adultTarget,
    alignSelf: 'flex-start',
    marginHorizontal: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
  hint: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  hintCard: { flex: 1 },
});
