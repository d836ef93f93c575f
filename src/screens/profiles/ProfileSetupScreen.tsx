import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { addProfile } from '../../store/profileThunks';
import { ProfileForm } from './ProfileForm';

/** Shown while no profile exists, so it needs no gate. Saving replaces it with Home. */
export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ProfileForm
      title={t('profileForm.setupTitle')}
      onSave={(draft) => dispatch(addProfile(draft))}
    />
  );
}
