import type { RewardId } from '../../types/adventure';
import bee from './coach/silhouettes/bee.png';
import butterfly from './coach/silhouettes/butterfly.png';
import chef from './coach/silhouettes/chef.png';
import cowboy from './coach/silhouettes/cowboy.png';
import crab from './coach/silhouettes/crab.png';
import crown from './coach/silhouettes/crown.png';
import dragon from './coach/silhouettes/dragon.png';
import explorer from './coach/silhouettes/explorer.png';
import flowers from './coach/silhouettes/flowers.png';
import fox from './coach/silhouettes/fox.png';
import frog from './coach/silhouettes/frog.png';
import hedgehog from './coach/silhouettes/hedgehog.png';
import hero from './coach/silhouettes/hero.png';
import jester from './coach/silhouettes/jester.png';
import ladybird from './coach/silhouettes/ladybird.png';
import leaves from './coach/silhouettes/leaves.png';
import magician from './coach/silhouettes/magician.png';
import octopus from './coach/silhouettes/octopus.png';
import owl from './coach/silhouettes/owl.png';
import peacock from './coach/silhouettes/peacock.png';
import penguin from './coach/silhouettes/penguin.png';
import pirate from './coach/silhouettes/pirate.png';
import propeller from './coach/silhouettes/propeller.png';
import rabbit from './coach/silhouettes/rabbit.png';
import rainbow from './coach/silhouettes/rainbow.png';
import rocket from './coach/silhouettes/rocket.png';
import royal from './coach/silhouettes/royal.png';
import snail from './coach/silhouettes/snail.png';
import stars from './coach/silhouettes/stars.png';
import turtle from './coach/silhouettes/turtle.png';
import viking from './coach/silhouettes/viking.png';
import whale from './coach/silhouettes/whale.png';
import wizard from './coach/silhouettes/wizard.png';

/** Bitmaps, because `Image` can tint a whole picture and an SVG component cannot. */
export const REWARD_SILHOUETTES: Record<RewardId, number> = {
  bee,
  butterfly,
  chef,
  cowboy,
  crab,
  crown,
  dragon,
  explorer,
  flowers,
  fox,
  frog,
  hedgehog,
  hero,
  jester,
  ladybird,
  leaves,
  magician,
  octopus,
  owl,
  peacock,
  penguin,
  pirate,
  propeller,
  rabbit,
  rainbow,
  rocket,
  royal,
  snail,
  stars,
  turtle,
  viking,
  whale,
  wizard,
};
