import type { ComponentType } from 'react';
import type { SvgProps } from 'react-native-svg';
import type { CoachPose } from '../../types/coach';
import type { AvatarPalette } from '../../ui/avatarPalettes';
import ArmsBackCheering from './coach/body/arms-back-cheering.svg';
import ArmsBackEncouraging from './coach/body/arms-back-encouraging.svg';
import ArmsBackIdle from './coach/body/arms-back-idle.svg';
import ArmsBackStop from './coach/body/arms-back-stop.svg';
import ArmsBackTalking from './coach/body/arms-back-talking.svg';
import ArmsBackThinking from './coach/body/arms-back-thinking.svg';
import ArmsFrontCheering from './coach/body/arms-front-cheering.svg';
import ArmsFrontEncouraging from './coach/body/arms-front-encouraging.svg';
import ArmsFrontStop from './coach/body/arms-front-stop.svg';
import ArmsFrontThinking from './coach/body/arms-front-thinking.svg';
import Body from './coach/body/body.svg';
import Curl from './coach/body/curl.svg';
import EyesCheering from './coach/body/eyes-cheering.svg';
import EyesEncouraging from './coach/body/eyes-encouraging.svg';
import EyesIdle from './coach/body/eyes-idle.svg';
import EyesStop from './coach/body/eyes-stop.svg';
import EyesTalking from './coach/body/eyes-talking.svg';
import EyesThinking from './coach/body/eyes-thinking.svg';
import FaceCheering from './coach/body/face-cheering.svg';
import FaceEncouraging from './coach/body/face-encouraging.svg';
import FaceIdle from './coach/body/face-idle.svg';
import FaceStop from './coach/body/face-stop.svg';
import FaceTalking from './coach/body/face-talking.svg';
import FaceThinking from './coach/body/face-thinking.svg';
import Head from './coach/body/head.svg';
import MouthCheering from './coach/body/mouth-cheering.svg';
import MouthEncouraging from './coach/body/mouth-encouraging.svg';
import MouthIdle from './coach/body/mouth-idle.svg';
import MouthStop from './coach/body/mouth-stop.svg';
import MouthTalking from './coach/body/mouth-talking.svg';
import MouthThinking from './coach/body/mouth-thinking.svg';

/** `coach/body/.svgrrc` binds the colors of these layers to the `palette` prop. */
type BodyLayer = ComponentType<SvgProps & { palette: AvatarPalette }>;

interface PoseArt {
  headAngleDegrees: number;
  Face: BodyLayer;
  Eyes: BodyLayer;
  Mouth: BodyLayer;
  ArmsBack: BodyLayer;
  ArmsFront?: BodyLayer;
}

export const BODY_ART: Record<'Body' | 'Head' | 'Curl', BodyLayer> = { Body, Head, Curl };

export const POSE_ART: Record<CoachPose, PoseArt> = {
  idle: {
    headAngleDegrees: -3,
    Face: FaceIdle,
    Eyes: EyesIdle,
    Mouth: MouthIdle,
    ArmsBack: ArmsBackIdle,
  },
  talking: {
    headAngleDegrees: 4,
    Face: FaceTalking,
    Eyes: EyesTalking,
    Mouth: MouthTalking,
    ArmsBack: ArmsBackTalking,
  },
  thinking: {
    headAngleDegrees: -8,
    Face: FaceThinking,
    Eyes: EyesThinking,
    Mouth: MouthThinking,
    ArmsBack: ArmsBackThinking,
    ArmsFront: ArmsFrontThinking,
  },
  stop: {
    headAngleDegrees: 4,
    Face: FaceStop,
    Eyes: EyesStop,
    Mouth: MouthStop,
    ArmsBack: ArmsBackStop,
    ArmsFront: ArmsFrontStop,
  },
  cheering: {
    headAngleDegrees: -4,
    Face: FaceCheering,
    Eyes: EyesCheering,
    Mouth: MouthCheering,
    ArmsBack: ArmsBackCheering,
    ArmsFront: ArmsFrontCheering,
  },
  encouraging: {
    headAngleDegrees: -7,
    Face: FaceEncouraging,
    Eyes: EyesEncouraging,
    Mouth: MouthEncouraging,
    ArmsBack: ArmsBackEncouraging,
    ArmsFront: ArmsFrontEncouraging,
  },
};
