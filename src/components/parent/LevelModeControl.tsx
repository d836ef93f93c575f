import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LevelMode } from '../../types/profile';
import { SegmentedControl } from '../../ui/components/SegmentedControl';

interface LevelModeControlProps {
  value: LevelMode;
  onChange: (levelMode: LevelMode) => void;
}

export function LevelModeControl({ value, onChange }: LevelModeControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('profileForm.level')}
      options={[
        { value: 'auto', label: t('profileForm.levelModes.auto') },
        { value: 'manual', label: t('profileForm.levelModes.manual') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
