import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { createApiClient } from '../api/createApiClient';
import { createEngine } from '../engine/createEngine';
import type { FeedbackKind } from '../services/AudioOutput';
import type { Services } from '../services/Services';
import { createAudioOutput } from './createAudioOutput';
import { createFileVoiceCache } from './createFileVoiceCache';
import { createGameInputServices } from './createGameInputServices';
import { ignoreError } from './ignoreError';

const IMPACT_STYLES: Record<FeedbackKind, ImpactFeedbackStyle> = {
  move: ImpactFeedbackStyle.Light,
  capture: ImpactFeedbackStyle.Medium,
  stop: ImpactFeedbackStyle.Soft,
  star: ImpactFeedbackStyle.Light,
};

function keepScreenAwake(): () => void {
  activateKeepAwakeAsync().catch(ignoreError);
  return () => {
    deactivateKeepAwake().catch(ignoreError);
  };
}

export function createDeviceServices(apiBaseUrl: string | undefined): Services {
  return {
    ...createGameInputServices(),
    api: createApiClient({ baseUrl: apiBaseUrl, fetch }),
    audio: createAudioOutput(),
    clock: { now: () => new Date() },
    createUuid: randomUUID,
    deviceModel: modelName,
    engine: createEngine(),
    foreground: {
      // iOS reports `inactive` under a permission dialog or Control Centre, where the app is still visible.
      isActive: () => AppState.currentState !== 'background',
      subscribe: (onChange) => {
        const subscription = AppState.addEventListener('change', onChange);
        return () => subscription.remove();
      },
    },
    keepScreenAwake,
    playHaptic: (kind) => {
      impactAsync(IMPACT_STYLES[kind]).catch(ignoreError);
    },
    random: Math.random,
    storage: AsyncStorage,
    voiceCache: createFileVoiceCache(),
  };
}
