import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import captureSound from '../assets/sounds/capture.mp3';
import moveSound from '../assets/sounds/move.mp3';
import starSound from '../assets/sounds/star.mp3';
import stopSound from '../assets/sounds/stop.mp3';
import { VOICE_RECORDINGS } from '../assets/voice/recordings';
import type { AudioOutput, FeedbackKind } from '../services/AudioOutput';

export function createAudioOutput(): AudioOutput {
  // Without playsInSilentMode, the iOS silent switch mutes the coach.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });

  const effectPlayers: Record<FeedbackKind, AudioPlayer> = {
    move: createAudioPlayer(moveSound),
    capture: createAudioPlayer(captureSound),
    stop: createAudioPlayer(stopSound),
    star: createAudioPlayer(starSound),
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
        const player = createAudioPlayer(line.audioPath ?? VOICE_RECORDINGS[line.id]);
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
      void player.seekTo(0).then(() => player.play());
    },
  };
}
