import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioSource,
} from 'expo-audio';
import captureSound from '../assets/sounds/capture.mp3';
import moveSound from '../assets/sounds/move.mp3';
import starSound from '../assets/sounds/star.mp3';
import stopSound from '../assets/sounds/stop.mp3';
import { VOICE_RECORDINGS } from '../assets/voice/recordings';
import type { AudioOutput, FeedbackKind } from '../services/AudioOutput';
import { ignoreError } from './ignoreError';

/** By default iOS ends the audio session after each sound, which can cut a line that is still loading. */
function createSessionPlayer(source: AudioSource): AudioPlayer {
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

export function createAudioOutput(): AudioOutput {
  // Without playsInSilentMode, the iOS silent switch mutes the coach.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(ignoreError);

  const effectPlayers: Record<FeedbackKind, AudioPlayer> = {
    move: createSessionPlayer(moveSound),
    capture: createSessionPlayer(captureSound),
    stop: createSessionPlayer(stopSound),
    star: createSessionPlayer(starSound),
  };
  let voicePlayer: AudioPlayer | null = null;

  /** Does nothing when `player` has already been released or replaced. */
  function releaseVoicePlayer(player: AudioPlayer | null): void {
    if (player && player === voicePlayer) {
      voicePlayer = null;
      player.pause();
      player.remove();
      player.release();
    }
  }

  return {
    playVoice: (line, volume, signal) =>
      new Promise((resolve) => {
        releaseVoicePlayer(voicePlayer);
        const player = createSessionPlayer(line.audioPath ?? VOICE_RECORDINGS[line.id]);
        voicePlayer = player;
        signal.addEventListener('abort', () => releaseVoicePlayer(player));
        player.addListener('playbackStatusUpdate', (status) => {
          if (status.didJustFinish) {
            resolve();
          }
        });
        player.volume = volume;
        player.play();
      }),
    playEffect: (kind) => {
      const player = effectPlayers[kind];
      player
        .seekTo(0)
        .then(() => player.play())
        .catch(ignoreError);
    },
  };
}
