import {FaceWithNeighbors, FitBox, capitalizeText} from '../../../components';
import {
  getCellIndexes,
  getColorNames,
  getFaceStickerIndexes,
  getFaceStickers,
  getNeighborColors,
} from '../../../engine';

/** One face of a draft cube, enlarged to the free space. */
export function DraftFace({cube: {stickers, colorScheme}, face, flaggedIndexes, onPressSticker}) {
  return (
    <FitBox>
      <FaceWithNeighbors
        label={`${capitalizeText(colorScheme[face])} side`}
        colorNames={getColorNames(getFaceStickers(stickers, face), colorScheme)}
        neighborColors={getNeighborColors(face, colorScheme)}
        flaggedCellIndexes={getCellIndexes(face, flaggedIndexes)}
        onPressCell={
          onPressSticker && (cellIndex => onPressSticker(getFaceStickerIndexes(face)[cellIndex]))
        }
      />
    </FitBox>
  );
}
