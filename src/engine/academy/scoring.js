export const MAX_STARS = 3;
export const POINTS_PER_LEVEL = 100;
export const TIME_BONUS_SECONDS = 60;

const POINTS_PER_STAR = 10;
const MAX_HINTS_FOR_TWO_STARS = 2;

export function getStarCount(hintsUsed) {
  if (hintsUsed === 0) {
    return MAX_STARS;
  }
  return hintsUsed <= MAX_HINTS_FOR_TWO_STARS ? 2 : 1;
}

export function getTimeBonus(timeMs) {
  return Math.max(0, TIME_BONUS_SECONDS - Math.floor(timeMs / 1000));
}

/** Returns the `{stars, points}` of a finished round. */
export function scoreRound({hintsUsed, timeMs}) {
  const stars = getStarCount(hintsUsed);
  return {stars, points: stars * POINTS_PER_STAR + getTimeBonus(timeMs)};
}

export function getLevel(totalPoints) {
  return 1 + Math.floor(totalPoints / POINTS_PER_LEVEL);
}
