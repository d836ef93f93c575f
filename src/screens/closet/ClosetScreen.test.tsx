import { screen } from '@testing-library/react-native';
import { seedMiniGameRewards, seedOutfit, seedPathProgress } from '../../../dev/seed/adventure';
import { seedProfile, type Seed } from '../../../dev/seed/seedStorage';
import { relaunchApp, renderApp } from '../../../dev/testing/renderApp';
import { advanceTime, pressButton, pressControl } from '../../../dev/testing/userActions';
import { SPEECH_LINE_TEXTS } from '../../curriculum/speechLines';

async function openCloset(...seeds: Seed[]) {
  const services = await renderApp({ seeds: [seedProfile(), ...seeds] });
  await pressButton('Closet');
  return services;
}

test('says that the closet is empty before the first reward', async () => {
  const { audio } = await openCloset();

  expect(audio.spokenTexts.at(-1)).toBe(SPEECH_LINE_TEXTS['closet.empty']);
});

test('names the mini game and the tier of a locked reward', async () => {
  const { audio } = await openCloset();

  await pressButton('Viking helmet, locked');
  await advanceTime(1200);

  expect(audio.spokenTexts.slice(-2)).toEqual([
    SPEECH_LINE_TEXTS['closet.locked.miniGame.rescue'],
    SPEECH_LINE_TEXTS['closet.locked.tier.4'],
  ]);
});

test('names the land of a locked reward', async () => {
  const { audio } = await openCloset();

  await pressButton('Pirate hat, locked');

  expect(audio.spokenTexts.at(-1)).toBe(SPEECH_LINE_TEXTS['closet.locked.land.3']);
});

test('opens on the kind of the latest reward', async () => {
  await openCloset(seedPathProgress(8));

  expect(screen.getByRole('tab', { name: 'Friends' })).toBeSelected();
});

test('keeps the outfit after a relaunch', async () => {
  const services = await openCloset(seedMiniGameRewards(1));
  await pressButton('Rainbow cape');
  await pressControl('tab', 'Hats');
  await pressButton('Wizard hat');

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: 'Pim, wizard hat, rainbow cape' })).toBeOnTheScreen();
});

test('unequips an equipped reward on a tap', async () => {
  await openCloset(seedMiniGameRewards(1), seedOutfit(['rainbow']));

  await pressButton('Rainbow cape');

  expect(screen.getByRole('button', { name: 'Pim' })).toBeOnTheScreen();
});
