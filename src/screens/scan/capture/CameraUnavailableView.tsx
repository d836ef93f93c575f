import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LockedCameraArt from '../../../assets/art/icons/camera-locked.svg';
import { ParentScreenLayout } from '../../../components/layout/ParentScreenLayout';
import { useServices } from '../../../context/ServicesContext';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { MeasuredView } from '../../../ui/components/MeasuredView';
import { Text } from '../../../ui/components/Text';
import { useColors } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import type { PhotoSource } from './usePhotoSource';

const SETTINGS_STEPS = ['openSettings', 'chooseApp', 'allowAccess'] as const;
const MAX_ART_SIZE = 200;

export function CameraUnavailableView({
  cameraStatus,
  isLibraryDenied,
  pickPhoto,
}: PhotoSource): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { openSystemSettings } = useServices();
  const isCameraDenied = cameraStatus === 'denied';
  const cameraCause = isCameraDenied ? 'cameraDenied' : 'cameraFailed';
  const libraryCause = isCameraDenied ? 'bothDenied' : 'libraryDenied';
  const cause = isLibraryDenied ? libraryCause : cameraCause;
  const needsSettings = isCameraDenied || isLibraryDenied;

  return (
    <ParentScreenLayout
      title={t('scan.title')}
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Button
            glyph='photoLibrary'
            tone={isLibraryDenied ? 'surface' : 'primary'}
            label={t('scan.camera.pickPhoto')}
            onPress={pickPhoto}
          />
          {needsSettings && (
            <Button
              glyph='settings'
              tone={isLibraryDenied ? 'primary' : 'surface'}
              label={t('scan.access.openSettings')}
              onPress={openSystemSettings}
            />
          )}
        </>
      }
    >
      <Card style={styles.explanation} faceStyle={styles.compactFace}>
        <MeasuredView style={styles.art} contentStyle={styles.artContent}>
          {({ height }) => (
            <LockedCameraArt width={MAX_ART_SIZE} height={Math.min(height, MAX_ART_SIZE)} />
          )}
        </MeasuredView>
        <Text role='alert' variant='heading' align='center'>
          {t(`scan.access.${cause}.title`)}
        </Text>
        <Text variant='caption' color='textSecondary' align='center'>
          {t(`scan.access.${cause}.message`)}
        </Text>
      </Card>
      {needsSettings && (
        <Card faceStyle={styles.compactFace}>
          <Text variant='label'>{t('scan.access.stepsTitle')}</Text>
          {SETTINGS_STEPS.map((step, index) => (
            <View key={step} style={styles.step}>
              <View style={[styles.stepNumber, { backgroundColor: colors.tileYellow }]}>
                <Text variant='label'>{index + 1}</Text>
              </View>
              <Text style={styles.stepText}>{t(`scan.access.${step}`)}</Text>
            </View>
          ))}
        </Card>
      )}
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1 },
  compactFace: { gap: SPACING.sm },
  art: { minHeight: 72 },
  artContent: { justifyContent: 'center' },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepNumber: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  stepText: { flex: 1 },
});
