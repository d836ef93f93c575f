import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { BODY_ART, POSE_ART } from '../../assets/art/coachArt';
import { CAPE_ART, FRIEND_ART, HAT_ART } from '../../assets/art/outfitArt';
import type { CoachOutfit, CoachPose } from '../../types/coach';
import type { AvatarColor } from '../../types/profile';
import { useAnimation } from '../../ui/animations';
import { AVATAR_PALETTES } from '../../ui/avatarPalettes';

interface CoachCharacterProps {
  avatarColor: AvatarColor;
  outfit?: CoachOutfit;
  pose?: CoachPose;
  isSpeaking?: boolean;
  /** The character keeps its proportions within these bounds. */
  maxHeight: number;
  maxWidth?: number;
}

// In the units of the artwork's view box.
const ART_WIDTH = 280;
const ART_HEIGHT = 300;
const FRIEND_SIZE = 100;
const ART_WIDTH_WITH_FRIEND = 316;
/** Leaves the friend clear of the widest capes. */
const ART_WIDTH_WITH_CAPE_AND_FRIEND = 356;

/** Draws the coach from layers. He breathes, blinks, and moves his mouth while `isSpeaking`. */
export const CoachCharacter = memo(function CoachCharacter({
  avatarColor,
  outfit,
  pose = 'idle',
  isSpeaking = false,
  maxHeight,
  maxWidth = Infinity,
}: CoachCharacterProps): ReactElement {
  const breathe = useAnimation('breathe');
  const blink = useAnimation('blink');
  const talk = useAnimation('talk');

  const { Body, Head, Curl } = BODY_ART;
  const { headAngleDegrees, Face, Eyes, ArmsBack, ArmsFront } = POSE_ART[pose];
  const { Mouth } = POSE_ART[isSpeaking ? 'talking' : pose];
  const Hat = outfit?.hat ? HAT_ART[outfit.hat] : null;
  const Friend = outfit?.friend ? FRIEND_ART[outfit.friend] : null;
  const cape = outfit?.cape ? CAPE_ART[outfit.cape] : null;

  const widthWithFriend = cape ? ART_WIDTH_WITH_CAPE_AND_FRIEND : ART_WIDTH_WITH_FRIEND;
  const totalWidth = Friend ? widthWithFriend : ART_WIDTH;
  const scale = Math.max(0, Math.min(maxHeight / ART_HEIGHT, maxWidth / totalWidth));
  const size = { width: ART_WIDTH * scale, height: ART_HEIGHT * scale };
  const layer = { ...size, style: styles.layer };
  const bodyLayer = { ...layer, palette: AVATAR_PALETTES[avatarColor] };

  return (
    <View
      aria-hidden
      style={[styles.character, { width: totalWidth * scale, height: size.height }]}
    >
      <Animated.View style={[size, styles.body, breathe]}>
        {cape && <cape.Back {...layer} />}
        <ArmsBack {...bodyLayer} />
        <Body {...bodyLayer} />
        <View style={[size, styles.head, { transform: [{ rotate: `${headAngleDegrees}deg` }] }]}>
          <Head {...bodyLayer} />
          <Face {...bodyLayer} />
          <Animated.View style={[size, styles.eyes, blink]}>
            <Eyes {...bodyLayer} />
          </Animated.View>
          <Animated.View style={[size, styles.mouth, isSpeaking && talk]}>
            <Mouth {...bodyLayer} />
          </Animated.View>
          {Hat ? <Hat {...layer} /> : <Curl {...bodyLayer} />}
        </View>
        {cape && <cape.Front {...layer} />}
        {ArmsFront && <ArmsFront {...bodyLayer} />}
      </Animated.View>
      {Friend && (
        <Friend width={FRIEND_SIZE * scale} height={FRIEND_SIZE * scale} style={styles.friend} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  character: { pointerEvents: 'none' },
  layer: { position: 'absolute' },
  body: { transformOrigin: '50% 96%' },
  head: { position: 'absolute', transformOrigin: '50% 57%' },
  eyes: { position: 'absolute', transformOrigin: '50% 44%' },
  mouth: { position: 'absolute', transformOrigin: '50% 51%' },
  friend: { position: 'absolute', right: 0, bottom: '3%' },
});
