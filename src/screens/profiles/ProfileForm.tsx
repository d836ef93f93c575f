import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { CoachCharacter } from '../../components/coach/CoachCharacter';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { LevelModeControl } from '../../components/parent/LevelModeControl';
import {
  countNicknameCharacters,
  MAX_NICKNAME_LENGTH,
  normalizeNickname,
  validateNickname,
} from '../../progress/nickname';
import type { ProfileDraft } from '../../progress/profileDraft';
import { selectOutfit } from '../../store/adventureSlice';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { MeasuredView } from '../../ui/components/MeasuredView';
import { Text } from '../../ui/components/Text';
import { TextField } from '../../ui/components/TextField';
import { RADIUS } from '../../ui/tokens';
import { useAvatarBackdropColor } from '../../ui/useAvatarBackdropColor';
import { AvatarColorPicker } from './AvatarColorPicker';
import { ExperiencePicker } from './ExperiencePicker';
import { LevelStepper } from './LevelStepper';

interface ProfileFormProps {
  title: string;
  /** The profile to edit; absent for a new one. */
  profileId?: string;
  draft: ProfileDraft;
  onChange: (draft: ProfileDraft) => void;
  /** Receives a valid draft with a normalized nickname. */
  onSave: (draft: ProfileDraft) => void;
  onBack?: () => void;
}

export function ProfileForm({
  title,
  profileId,
  draft,
  onChange,
  onSave,
  onBack,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useAvatarBackdropColor(draft.avatarColor);
  const nicknameInput = useRef<TextInput>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const outfit = useAppSelector((state) =>
    profileId ? selectOutfit(state, profileId) : undefined,
  );
  const nicknameError = validateNickname(draft.nickname);
  const visibleError = isSubmitted || nicknameError === 'tooLong' ? nicknameError : null;

  function updateDraft(changes: Partial<ProfileDraft>): void {
    onChange({ ...draft, ...changes });
  }

  function submitDraft(): void {
    setIsSubmitted(true);
    if (nicknameError) {
      nicknameInput.current?.focus();
    } else {
      onSave({ ...draft, nickname: normalizeNickname(draft.nickname) });
    }
  }

  return (
    <ParentScreenLayout
      title={title}
      onBack={onBack}
      footer={<Button label={t('common.save')} onPress={submitDraft} />}
    >
      <MeasuredView style={styles.preview}>
        {({ height }) => (
          <>
            <View style={[styles.backdrop, { backgroundColor }]} />
            <CoachCharacter
              avatarColor={draft.avatarColor}
              outfit={{ hat: outfit?.hat, cape: outfit?.cape }}
              pose='talking'
              maxHeight={height}
            />
          </>
        )}
      </MeasuredView>
      <Card>
        <TextField
          ref={nicknameInput}
          label={t('profileForm.nickname')}
          value={draft.nickname}
          onChangeText={(nickname) => updateDraft({ nickname })}
          autoCapitalize='words'
          autoComplete='off'
          autoCorrect={false}
          returnKeyType='done'
          errorMessage={
            visibleError
              ? t(`profileForm.nicknameErrors.${visibleError}`, { maximum: MAX_NICKNAME_LENGTH })
              : undefined
          }
          trailing={
            <Text variant='caption' color='textSecondary'>
              {t('profileForm.nicknameCount', {
                characterCount: countNicknameCharacters(draft.nickname),
                maximum: MAX_NICKNAME_LENGTH,
              })}
            </Text>
          }
        />
        <AvatarColorPicker
          value={draft.avatarColor}
          onChange={(avatarColor) => updateDraft({ avatarColor })}
        />
      </Card>
      <Card>
        <Text variant='label'>{t('profileForm.level')}</Text>
        <LevelModeControl
          value={draft.levelMode}
          onChange={(levelMode) => updateDraft({ levelMode })}
        />
        {draft.levelMode === 'manual' && (
          <LevelStepper level={draft.level} onChange={(level) => updateDraft({ level })} />
        )}
        {!profileId && (
          <ExperiencePicker
            value={draft.experience}
            onChange={(experience) => updateDraft({ experience })}
          />
        )}
      </Card>
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 112, maxHeight: 280 },
  backdrop: {
    position: 'absolute',
    bottom: '6%',
    height: '86%',
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
  },
});
