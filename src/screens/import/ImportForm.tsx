import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { ProfileCoach } from '../../components/coach/ProfileCoach';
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

const COACH_SIZE = 160;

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
          leading={<Glyph name='link' color='textSecondary' />}
          trailing={
            fieldText !== '' && (
              <Pressable
                role='button'
                aria-label={t('importGame.clear')}
                onPress={() => changeFieldText('')}
                style={({ pressed }) => [styles.clearButton, pressed && styles.pressed]}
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
      <View style={styles.hint}>
        <ProfileCoach maxHeight={COACH_SIZE} maxWidth={COACH_SIZE} />
        <Text variant='caption' color='textSecondary' style={styles.hintText}>
          {t('importGame.shareHint')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Four lines at most, so the field and its button fit above the keyboard of a small phone.
  input: { maxHeight: 108, textAlignVertical: 'center' },
  clearButton: {
    width: SIZE.adultTarget,
    height: SIZE.adultTarget,
    marginHorizontal: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
  hint: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  hintText: { flex: 1 },
});
