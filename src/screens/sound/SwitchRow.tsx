import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { GlyphName } from '../../assets/art/glyphArt';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, settingsChanged, type Settings } from '../../store/settingsSlice';
import { Glyph } from '../../ui/components/Glyph';
import { ListRow } from '../../ui/components/ListRow';
import { useColors, type Tone } from '../../ui/theme';
import { DURATION_MS, RADIUS } from '../../ui/tokens';

interface SwitchRowProps {
  settingName: Extract<keyof Settings, `${string}Enabled`>;
  glyph: GlyphName;
  tone: Tone;
  /** Plays a sample of what has just been switched on. */
  onEnable?: () => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 22;

/** The whole row is the switch. */
export function SwitchRow({ settingName, glyph, tone, onEnable }: SwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isMotionReduced = useReducedMotion();
  const isEnabled = useAppSelector((state) => selectSettings(state)[settingName]);

  function toggleSetting(): void {
    dispatch(settingsChanged({ [settingName]: !isEnabled }));
    if (!isEnabled) {
      onEnable?.();
    }
  }

  const trackColors = isEnabled
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceInset, borderColor: colors.border };
  return (
    <ListRow
      role='switch'
      aria-checked={isEnabled}
      glyph={glyph}
      tone={tone}
      title={t(`parent.sound.switches.${settingName}.title`)}
      description={t(`parent.sound.switches.${settingName}.description`)}
      onPress={toggleSetting}
      trailing={
        <View style={[styles.track, trackColors]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: isEnabled ? colors.onPrimary : colors.border,
                transform: [{ translateX: isEnabled ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration: isMotionReduced ? 0 : DURATION_MS.fade,
              },
            ]}
          >
            {isEnabled && <Glyph name='check' size={14} color='primary' />}
          </Animated.View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
