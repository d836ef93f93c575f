import BackGlyph from './glyphs/back.svg';
import BackspaceGlyph from './glyphs/backspace.svg';
import CameraGlyph from './glyphs/camera.svg';
import CaptionsGlyph from './glyphs/captions.svg';
import ChartGlyph from './glyphs/chart.svg';
import CheckGlyph from './glyphs/check.svg';
import ChevronGlyph from './glyphs/chevron.svg';
import CloseGlyph from './glyphs/close.svg';
import EditGlyph from './glyphs/edit.svg';
import FastForwardGlyph from './glyphs/fast-forward.svg';
import FileGlyph from './glyphs/file.svg';
import FlagGlyph from './glyphs/flag.svg';
import GameGlyph from './glyphs/game.svg';
import HapticsGlyph from './glyphs/haptics.svg';
import HistoryGlyph from './glyphs/history.svg';
import HomeGlyph from './glyphs/home.svg';
import ImportGlyph from './glyphs/import.svg';
import LessonGlyph from './glyphs/lesson.svg';
import LevelGlyph from './glyphs/level.svg';
import LinkGlyph from './glyphs/link.svg';
import LockGlyph from './glyphs/lock.svg';
import MinusGlyph from './glyphs/minus.svg';
import NextGlyph from './glyphs/next.svg';
import OfflineGlyph from './glyphs/offline.svg';
import PasteGlyph from './glyphs/paste.svg';
import PhotoLibraryGlyph from './glyphs/photo-library.svg';
import PlayGlyph from './glyphs/play.svg';
import PlusGlyph from './glyphs/plus.svg';
import PrivacyGlyph from './glyphs/privacy.svg';
import ProfilesGlyph from './glyphs/profiles.svg';
import PuzzleGlyph from './glyphs/puzzle.svg';
import QuestionGlyph from './glyphs/question.svg';
import ReplayGlyph from './glyphs/replay.svg';
import RetryGlyph from './glyphs/retry.svg';
import SettingsGlyph from './glyphs/settings.svg';
import SoundEffectsGlyph from './glyphs/sound-effects.svg';
import SpeakerGlyph from './glyphs/speaker.svg';
import TrashGlyph from './glyphs/trash.svg';
import WarningGlyph from './glyphs/warning.svg';

export const GLYPH_ART = {
  back: BackGlyph,
  backspace: BackspaceGlyph,
  camera: CameraGlyph,
  captions: CaptionsGlyph,
  chart: ChartGlyph,
  check: CheckGlyph,
  chevron: ChevronGlyph,
  close: CloseGlyph,
  edit: EditGlyph,
  fastForward: FastForwardGlyph,
  file: FileGlyph,
  flag: FlagGlyph,
  game: GameGlyph,
  haptics: HapticsGlyph,
  history: HistoryGlyph,
  home: HomeGlyph,
  import: ImportGlyph,
  lesson: LessonGlyph,
  level: LevelGlyph,
  link: LinkGlyph,
  lock: LockGlyph,
  minus: MinusGlyph,
  next: NextGlyph,
  offline: OfflineGlyph,
  paste: PasteGlyph,
  photoLibrary: PhotoLibraryGlyph,
  play: PlayGlyph,
  plus: PlusGlyph,
  privacy: PrivacyGlyph,
  profiles: ProfilesGlyph,
  puzzle: PuzzleGlyph,
  question: QuestionGlyph,
  replay: ReplayGlyph,
  retry: RetryGlyph,
  settings: SettingsGlyph,
  soundEffects: SoundEffectsGlyph,
  speaker: SpeakerGlyph,
  trash: TrashGlyph,
  warning: WarningGlyph,
};

export type GlyphName = keyof typeof GLYPH_ART;
