import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { matchTypedMove } from '../../../scoresheet/matchTypedMove';
import { IconButton } from '../../../ui/components/IconButton';
import { TextField } from '../../../ui/components/TextField';
import { SIZE, SPACING } from '../../../ui/tokens';
import { describeMoveError } from './describeMove';

interface TypedMoveFieldProps {
  fen: string;
  /** Receives only legal moves. */
  onSubmit: (san: string) => void;
}

const MAX_TEXT_LENGTH = 20;

export function TypedMoveField({ fen, onSubmit }: TypedMoveFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitText(): void {
    const matches = matchTypedMove(fen, text);
    if (matches.length === 1) {
      onSubmit(matches[0].san);
    } else {
      setErrorMessage(describeMoveError(t, fen, text));
    }
  }

  return (
    <TextField
      label={t('scan.editor.fieldLabel')}
      placeholder={t('scan.editor.fieldPlaceholder')}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        setErrorMessage(undefined);
      }}
      onSubmitEditing={submitText}
      errorMessage={errorMessage}
      maxLength={MAX_TEXT_LENGTH}
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='done'
      trailing={
        <IconButton
          glyph='check'
          tone='primary'
          label={t('scan.editor.submit')}
          size={SIZE.adultTarget}
          disabled={text === ''}
          onPress={submitText}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.xs, marginVertical: SPACING.xs },
});
