import barre from '@/assets/disciplines/barre.webp';
import cycling from '@/assets/disciplines/cycling.webp';
import dance from '@/assets/disciplines/dance.webp';
import functional from '@/assets/disciplines/functional.webp';
import hiit from '@/assets/disciplines/hiit.webp';
import pilates from '@/assets/disciplines/pilates.webp';
import strength from '@/assets/disciplines/strength.webp';
import stretching from '@/assets/disciplines/stretching.webp';
import yoga from '@/assets/disciplines/yoga.webp';

export { default as paywallArtwork } from '@/assets/images/paywall.webp';
export { default as welcomeArtwork } from '@/assets/images/welcome.webp';

export const disciplineArtwork = {
  hiit,
  yoga,
  pilates,
  barre,
  cycling,
  strength,
  functional,
  dance,
  stretching,
};
