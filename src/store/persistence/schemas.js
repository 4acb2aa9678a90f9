import * as v from 'valibot';
import {
  COLOR_NAMES,
  FACES,
  MAX_STARS,
  SOLVED_STICKERS,
  STAGES,
  STICKER_INDEXES,
  applyMoves,
  getLevel,
  isValidCube,
} from '../../engine';
import {STICKER_THEMES} from '../../theme/stickerThemes';
import {GUIDE_PHASES, getStepMoveIndex} from '../slices/guideSlice';
import {DEFAULT_PROGRESS} from '../slices/progressSlice';
import {DEFAULT_SETTINGS, MAX_GUIDE_SPEED, MIN_GUIDE_SPEED} from '../slices/settingsSlice';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const starsSchema = v.pipe(countSchema, v.maxValue(MAX_STARS));
const speedSchema = v.pipe(v.number(), v.minValue(MIN_GUIDE_SPEED), v.maxValue(MAX_GUIDE_SPEED));
const frontFaceSchema = v.picklist(['F', 'R', 'B', 'L']);

/** Returns an object schema in which each missing or corrupt field falls back on its own. */
function createLenientObjectSchema(fieldSchemas, defaults) {
  const entries = Object.entries(fieldSchemas).map(([field, schema]) => [
    field,
    v.fallback(schema, defaults[field]),
  ]);
  return v.object(Object.fromEntries(entries));
}

const settingsSchema = createLenientObjectSchema(
  {
    theme: v.picklist(Object.keys(STICKER_THEMES)),
    narration: v.boolean(),
    narrationVolume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
    sfx: v.boolean(),
    guideSpeed: speedSchema,
    reduceMotion: v.nullable(v.boolean()),
  },
  DEFAULT_SETTINGS,
);

const progressSchema = v.pipe(
  createLenientObjectSchema(
    {
      totalPoints: countSchema,
      totalStars: countSchema,
      lessonStars: v.record(v.string(), v.fallback(starsSchema, 0)),
      bestClockMs: v.nullable(countSchema),
      learnedGestures: v.array(v.string()),
    },
    DEFAULT_PROGRESS,
  ),
  v.transform(progress => ({...progress, level: getLevel(progress.totalPoints)})),
);

const roundSchema = v.object({
  id: v.string(),
  mode: v.picklist(['lesson', 'scramble', 'clock', 'free']),
  lessonId: v.nullable(v.string()),
  startedAt: v.string(),
  endedAt: v.string(),
  moveCount: countSchema,
  hintsUsed: countSchema,
  timeMs: countSchema,
  stars: starsSchema,
  points: countSchema,
  completed: v.boolean(),
});

const roundsSchema = v.pipe(
  v.array(v.fallback(v.nullable(roundSchema), null)),
  v.filterItems(Boolean),
);

const solutionSchema = v.pipe(
  v.object({
    sourceState: v.custom(isValidCube),
    currentIndex: countSchema,
    moves: v.array(
      v.object({
        face: v.picklist(FACES),
        turns: v.picklist([1, 2, -1]),
        stage: v.picklist(STAGES),
        frontFace: frontFaceSchema,
        algorithmId: v.nullable(v.string()),
        targetStickerIndex: v.nullable(v.picklist(STICKER_INDEXES)),
      }),
    ),
  }),
  v.check(({moves, currentIndex}) => moves.length > 0 && currentIndex <= moves.length),
  v.check(({sourceState, moves}) => applyMoves(sourceState, moves) === SOLVED_STICKERS),
);

const colorSchemeSchema = v.pipe(
  v.object(v.entriesFromList(FACES, v.picklist(COLOR_NAMES))),
  v.check(colorScheme => new Set(Object.values(colorScheme)).size === FACES.length),
);

const guideSchema = v.pipe(
  v.object({
    solution: solutionSchema,
    colorScheme: colorSchemeSchema,
    playbackSpeed: speedSchema,
    phase: v.picklist(GUIDE_PHASES),
    frontFace: frontFaceSchema,
    isReversed: v.boolean(),
    hasSkippedMove: v.boolean(),
    priorMoveStages: v.array(v.picklist(STAGES)),
  }),
  v.check(
    guide =>
      getStepMoveIndex(guide) in guide.solution.moves ||
      (guide.phase === 'orientation' && !guide.isReversed),
  ),
);

/** The schema of each stored slice, by slice name. */
export const STORED_SLICE_SCHEMAS = {
  settings: settingsSchema,
  progress: progressSchema,
  rounds: roundsSchema,
  guide: guideSchema,
};
