import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  LevelCard,
  PictureTile,
  Row,
  Screen,
  ScreenHeader,
  TileIllustration,
  TotalStars,
  formatDuration,
  useWindowLayout,
} from '../../../components';
import {selectProgress, startRound} from '../../../store';
import {LessonList} from '../components/LessonList';
import {ScrambleSheet} from '../components/ScrambleSheet';
import {MODE_TITLES} from '../modes';

const MIN_TILE_HEIGHT = 150;

export function AcademyScreen({navigation}) {
  const dispatch = useDispatch();
  const {scale, isSideBySide, isShort} = useWindowLayout();
  const bestClockMs = useSelector(state => selectProgress(state).bestClockMs);
  const [isChoosingScramble, setIsChoosingScramble] = useState(false);
  const tileGroupStyle = {
    flexGrow: 1,
    minHeight: MIN_TILE_HEIGHT * scale,
    flexDirection: isSideBySide && !isShort ? 'column' : 'row',
  };

  function openRound(options) {
    setIsChoosingScramble(false);
    dispatch(startRound(options));
    navigation.navigate('Practice');
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title="Academy" trailing={<TotalStars />} />}
      primary={
        <>
          <LevelCard />
          <Row align="stretch" style={tileGroupStyle}>
            <PictureTile
              color="purple"
              title={MODE_TITLES.scramble}
              titleVariant="label"
              onPress={() => setIsChoosingScramble(true)}>
              <TileIllustration name="die" />
            </PictureTile>
            <PictureTile
              color="orange"
              title={MODE_TITLES.clock}
              titleVariant="label"
              subtitle={bestClockMs === null ? undefined : `Best ${formatDuration(bestClockMs)}`}
              onPress={() => openRound({mode: 'clock', scrambleLevel: 'medium'})}>
              <TileIllustration name="stopwatch" />
            </PictureTile>
            <PictureTile
              color="blue"
              title={MODE_TITLES.free}
              titleVariant="label"
              onPress={() => openRound({mode: 'free', scrambleLevel: 'none'})}>
              <TileIllustration name="balloon" />
            </PictureTile>
          </Row>
        </>
      }
      secondary={<LessonList onOpenLesson={lessonId => openRound({mode: 'lesson', lessonId})} />}>
      {isChoosingScramble && (
        <ScrambleSheet
          onChoose={scrambleLevel => openRound({mode: 'scramble', scrambleLevel})}
          onClose={() => setIsChoosingScramble(false)}
        />
      )}
    </Screen>
  );
}
