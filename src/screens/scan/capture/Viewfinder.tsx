import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../../../context/ServicesContext';
import type { CameraHandle } from '../../../services/GameInputServices';
import { DARK_COLORS } from '../../../ui/colors';
import { IconButton } from '../../../ui/components/IconButton';
import { Notice } from '../../../ui/components/Notice';
import { Text } from '../../../ui/components/Text';
import { RADIUS, SIZE, SPACING } from '../../../ui/tokens';
import { FramingGuide } from './FramingGuide';
import type { PhotoSource } from './usePhotoSource';

interface ViewfinderProps extends PhotoSource {
  onPhoto: (uri: string) => void;
}

const SHUTTER_SIZE = 76;

/** Dark in both color schemes, like the system camera. The camera runs while this is mounted. */
export function Viewfinder({
  cameraStatus,
  isLibraryDenied,
  pickPhoto,
  reportCameraFailure,
  onPhoto,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Preview } = useServices().camera;
  const cameraHandle = useRef<CameraHandle>(null);
  const [isShutterEnabled, setIsShutterEnabled] = useState(false);
  const enableShutter = useCallback(() => setIsShutterEnabled(true), []);

  function takePhoto(): void {
    setIsShutterEnabled(false);
    cameraHandle.current?.takePhoto().then(onPhoto, reportCameraFailure);
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle='light-content' />
      <View style={styles.header}>
        <IconButton
          glyph='back'
          label={t('common.back')}
          size={SIZE.adultTarget}
          onPress={() => navigation.goBack()}
        />
        <Text
          role='heading'
          variant='heading'
          align='center'
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {t('scan.title')}
        </Text>
      </View>
      <View style={styles.preview}>
        {cameraStatus === 'granted' && (
          <Preview ref={cameraHandle} onReady={enableShutter} onError={reportCameraFailure} />
        )}
        <FramingGuide />
        {isLibraryDenied && (
          <View style={styles.notice}>
            <Notice
              title={t('scan.access.libraryDenied.title')}
              message={t('scan.access.libraryDenied.message')}
            />
          </View>
        )}
      </View>
      <View style={styles.controls}>
        <View style={styles.sideControl}>
          <IconButton
            glyph='photoLibrary'
            label={t('scan.camera.pickPhoto')}
            size={SIZE.adultButton}
            onPress={pickPhoto}
          />
          <Text aria-hidden variant='caption' style={styles.controlLabel}>
            {t('scan.camera.photos')}
          </Text>
        </View>
        <View style={styles.shutterRing}>
          <IconButton
            glyph='camera'
            tone='accent'
            label={t('scan.camera.takePhoto')}
            size={SHUTTER_SIZE}
            disabled={!isShutterEnabled}
            onPress={takePhoto}
          />
        </View>
        <View style={styles.sideControl} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  header: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.screenMargin,
  },
  title: { flex: 1, marginRight: SIZE.adultTarget, color: DARK_COLORS.textPrimary },
  preview: { flex: 1, backgroundColor: DARK_COLORS.surfaceInsetEdge },
  notice: { position: 'absolute', bottom: 0, width: '100%', padding: SPACING.md },
  controls: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  sideControl: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  controlLabel: { color: DARK_COLORS.textSecondary },
  shutterRing: {
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
    borderColor: DARK_COLORS.textPrimary,
  },
});
