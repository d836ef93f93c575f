import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/navigation';
import { ConfirmDialog } from '../../ui/components/ConfirmDialog';
import { ProfileForm } from './ProfileForm';
import { useProfileEditor } from './useProfileEditor';

export function ProfileEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProfileEditor'>): ReactElement {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const { draft, setDraft, saveDraft, discardPrompt } = useProfileEditor(profileId);
  return (
    <>
      <ProfileForm
        title={t(profileId ? 'parent.profiles.editTitle' : 'parent.profiles.add')}
        profileId={profileId}
        draft={draft}
        onChange={setDraft}
        onSave={saveDraft}
        onBack={() => navigation.goBack()}
      />
      {discardPrompt && (
        <ConfirmDialog
          {...discardPrompt}
          title={t('parent.profiles.discard.title')}
          message={t('parent.profiles.discard.message')}
          confirmLabel={t('parent.profiles.discard.confirm')}
          cancelLabel={t('parent.profiles.discard.cancel')}
        />
      )}
    </>
  );
}
