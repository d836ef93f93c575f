import type { SvgAsset } from '../../types/svgAsset';
import CapeButterflyBack from './coach/outfits/cape-butterfly-back.svg';
import CapeButterflyFront from './coach/outfits/cape-butterfly-front.svg';
import CapeDragonBack from './coach/outfits/cape-dragon-back.svg';
import CapeDragonFront from './coach/outfits/cape-dragon-front.svg';
import CapeHeroBack from './coach/outfits/cape-hero-back.svg';
import CapeHeroFront from './coach/outfits/cape-hero-front.svg';
import CapeLadybirdBack from './coach/outfits/cape-ladybird-back.svg';
import CapeLadybirdFront from './coach/outfits/cape-ladybird-front.svg';
import CapeLeavesBack from './coach/outfits/cape-leaves-back.svg';
import CapeLeavesFront from './coach/outfits/cape-leaves-front.svg';
import CapeOctopusBack from './coach/outfits/cape-octopus-back.svg';
import CapeOctopusFront from './coach/outfits/cape-octopus-front.svg';
import CapePeacockBack from './coach/outfits/cape-peacock-back.svg';
import CapePeacockFront from './coach/outfits/cape-peacock-front.svg';
import CapeRainbowBack from './coach/outfits/cape-rainbow-back.svg';
import CapeRainbowFront from './coach/outfits/cape-rainbow-front.svg';
import CapeRocketBack from './coach/outfits/cape-rocket-back.svg';
import CapeRocketFront from './coach/outfits/cape-rocket-front.svg';
import CapeRoyalBack from './coach/outfits/cape-royal-back.svg';
import CapeRoyalFront from './coach/outfits/cape-royal-front.svg';
import CapeStarsBack from './coach/outfits/cape-stars-back.svg';
import CapeStarsFront from './coach/outfits/cape-stars-front.svg';
import CompanionBee from './coach/outfits/companion-bee.svg';
import CompanionCrab from './coach/outfits/companion-crab.svg';
import CompanionFox from './coach/outfits/companion-fox.svg';
import CompanionFrog from './coach/outfits/companion-frog.svg';
import CompanionHedgehog from './coach/outfits/companion-hedgehog.svg';
import CompanionOwl from './coach/outfits/companion-owl.svg';
import CompanionPenguin from './coach/outfits/companion-penguin.svg';
import CompanionRabbit from './coach/outfits/companion-rabbit.svg';
import CompanionSnail from './coach/outfits/companion-snail.svg';
import CompanionTurtle from './coach/outfits/companion-turtle.svg';
import CompanionWhale from './coach/outfits/companion-whale.svg';
import HatChef from './coach/outfits/hat-chef.svg';
import HatCowboy from './coach/outfits/hat-cowboy.svg';
import HatCrown from './coach/outfits/hat-crown.svg';
import HatExplorer from './coach/outfits/hat-explorer.svg';
import HatFlowers from './coach/outfits/hat-flowers.svg';
import HatJester from './coach/outfits/hat-jester.svg';
import HatMagician from './coach/outfits/hat-magician.svg';
import HatPirate from './coach/outfits/hat-pirate.svg';
import HatPropeller from './coach/outfits/hat-propeller.svg';
import HatViking from './coach/outfits/hat-viking.svg';
import HatWizard from './coach/outfits/hat-wizard.svg';

/** By `imageKey`. Hats and capes share the coach's 280×300 view box; friends are 100×100. */
export const HAT_ART: Record<string, SvgAsset> = {
  chef: HatChef,
  cowboy: HatCowboy,
  crown: HatCrown,
  explorer: HatExplorer,
  flowers: HatFlowers,
  jester: HatJester,
  magician: HatMagician,
  pirate: HatPirate,
  propeller: HatPropeller,
  viking: HatViking,
  wizard: HatWizard,
};

export const CAPE_ART: Record<string, { Back: SvgAsset; Front: SvgAsset }> = {
  butterfly: { Back: CapeButterflyBack, Front: CapeButterflyFront },
  dragon: { Back: CapeDragonBack, Front: CapeDragonFront },
  hero: { Back: CapeHeroBack, Front: CapeHeroFront },
  ladybird: { Back: CapeLadybirdBack, Front: CapeLadybirdFront },
  leaves: { Back: CapeLeavesBack, Front: CapeLeavesFront },
  octopus: { Back: CapeOctopusBack, Front: CapeOctopusFront },
  peacock: { Back: CapePeacockBack, Front: CapePeacockFront },
  rainbow: { Back: CapeRainbowBack, Front: CapeRainbowFront },
  rocket: { Back: CapeRocketBack, Front: CapeRocketFront },
  royal: { Back: CapeRoyalBack, Front: CapeRoyalFront },
  stars: { Back: CapeStarsBack, Front: CapeStarsFront },
};

export const FRIEND_ART: Record<string, SvgAsset> = {
  bee: CompanionBee,
  crab: CompanionCrab,
  fox: CompanionFox,
  frog: CompanionFrog,
  hedgehog: CompanionHedgehog,
  owl: CompanionOwl,
  penguin: CompanionPenguin,
  rabbit: CompanionRabbit,
  snail: CompanionSnail,
  turtle: CompanionTurtle,
  whale: CompanionWhale,
};
