import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { addProfile } from '../../store/profileThunks';
import { createEmptyDraft } from './initialDrafts';
import { ProfileForm } from './ProfileForm';

/** Shown while no profile exists, so it needs no gate. Saving replaces it with Home. */
export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(() => createEmptyDraft([]));
  return (
    <ProfileForm
      title={t('profileForm.setupTitle')}
      draft={draft}
      onChange={setDraft}
      onSave={(validDraft) => dispatch(addProfile(validDraft))}
    />
  );
}
