import type { StackScreenProps } from '@react-navigation/stack';
import type { SpeechLineId } from '../curriculum/speechLines';
import type { StarCount } from './adventure';
import type { PuzzleType } from './curriculum';
import type { GameResult } from './game';

type ActivityRouteParams = {
  Lesson: { nodeId: string };
  /** Resumes the child's live game, or starts one when there is none. */
  LiveGame: { nodeId: string | null };
  MiniGame:
    | { kind: 'node'; nodeId: string }
    | { kind: 'practice'; puzzleType: PuzzleType }
    | { kind: 'review' };
};

/** The arguments of `navigate` or `replace` that open an activity. */
type ActivityRoute = {
  [Name in keyof ActivityRouteParams]: [name: Name, params: ActivityRouteParams[Name]];
}[keyof ActivityRouteParams];

type ChildRouteParams = ActivityRouteParams & {
  Home: undefined;
  ProfilePicker: undefined;
  /** Offers to continue the live game or to start a new one, for `nodeId` when it is set. */
  Play: { nodeId: string | null };
  GameOver: {
    gameId: string;
    result: GameResult;
    engineLevel: number;
    praiseLineId: SpeechLineId;
    badgeCount: number;
  };
  /** `stopId` names a stop that the replay must include. */
  Replay: { gameId: string; stopId?: string };
  AdventurePath: undefined;
  MiniGames: undefined;
  /** `gameId` adds the Replay button. */
  Result: {
    stars: StarCount;
    praiseLineId: SpeechLineId;
    retryRoute?: ActivityRoute;
    gameId?: string;
  };
  Closet: undefined;
};

type ParentRouteParams = {
  ParentHub: undefined;
  WeeklyReport: undefined;
  Level: undefined;
  Profiles: undefined;
  /** Adds a profile when `profileId` is absent. */
  ProfileEditor: { profileId?: string };
  SoundSettings: undefined;
  GameHistory: undefined;
  ImportGame: undefined;
  ScanScoresheet: undefined;
  Resign: undefined;
};

export type RouteParams = ChildRouteParams & ParentRouteParams & { ProfileSetup: undefined };

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
