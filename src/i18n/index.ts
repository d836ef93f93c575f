import { createInstance } from 'i18next';
import adventure from './locales/en-GB/adventure.json';
import board from './locales/en-GB/board.json';
import common from './locales/en-GB/common.json';
import game from './locales/en-GB/game.json';
import gate from './locales/en-GB/gate.json';
import home from './locales/en-GB/home.json';
import importGame from './locales/en-GB/importGame.json';
import miniGames from './locales/en-GB/miniGames.json';
import parent from './locales/en-GB/parent.json';
import profileForm from './locales/en-GB/profileForm.json';
import replay from './locales/en-GB/replay.json';
import scan from './locales/en-GB/scan.json';

/** Text on screen. Spoken lines are in `curriculum/speechLines.ts`, as each has a recording. */
export const TRANSLATIONS = {
  adventure,
  board,
  common,
  game,
  gate,
  home,
  importGame,
  miniGames,
  parent,
  profileForm,
  replay,
  scan,
};

export const i18n = createInstance();

void i18n.init({
  lng: 'en-GB',
  resources: { 'en-GB': { translation: TRANSLATIONS } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
