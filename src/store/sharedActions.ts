import { createAction, type PayloadAction } from '@reduxjs/toolkit';
import type { GameRecord } from '../types/game';
import type { LiveGame } from '../types/liveGame';

export type ProfileAction<Fields> = PayloadAction<{ profileId: string } & Fields>;

/** Every slice that holds data per profile removes that profile's entry. */
export const profileDeleted = createAction<string>('profileDeleted');

/** Applies every effect of a played game in one action, so that one storage write records them all. */
export const gameRecorded = createAction<{
  record: GameRecord;
  /** The path node that launched the game. */
  nodeId: string | null;
  /** True for a game from the standard start position. */
  isFullGame: boolean;
}>('gameRecorded');

export const liveGameUpdated = createAction<LiveGame>('liveGameUpdated');
