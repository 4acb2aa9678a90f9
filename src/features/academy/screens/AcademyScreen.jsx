import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {LevelCard, Screen, ScreenHeader, TotalStars} from '../../../components';
import {startRound} from '../../../store';
import {LessonList} from '../components/LessonList';
import {ModeTiles} from '../components/ModeTiles';
import {ScrambleSheet} from '../components/ScrambleSheet';

export function AcademyScreen({navigation}) {
  const dispatch = useDispatch();
  const [isChoosingScramble, setIsChoosingScramble] = useState(false);

  function openRound(options) {
    setIsChoosingScramble(false);
    dispatch(startRound(options));
    navigation.navigate('Practice');
  }

  return (
    <Screen
      defersPanes
      isScrollable
      header={<ScreenHeader title="Academy" trailing={<TotalStars />} />}
      primary={
        <>
          <LevelCard />
          <ModeTiles onChooseScramble={() => setIsChoosingScramble(true)} onOpenRound={openRound} />
        </>
      }
      secondary={<LessonList onOpenLesson={lessonId => openRound({mode: 'lesson', lessonId})} />}
      sheet={
        isChoosingScramble && (
          <ScrambleSheet
            onChoose={scrambleLevel => openRound({mode: 'scramble', scrambleLevel})}
            onClose={() => setIsChoosingScramble(false)}
          />
        )
      }
    />
  );
}
