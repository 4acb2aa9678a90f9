import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  ConfirmSheet,
  LevelCard,
  Screen,
  ScreenHeader,
  SectionTitle,
  formatCount,
} from '../../../components';
import {resetProgress, selectProgress} from '../../../store';
import {LinkTile} from '../components/LinkTile';
import {SettingsPanels} from '../components/SettingsPanels';

export function ParentAreaScreen({navigation}) {
  const dispatch = useDispatch();
  const {level, totalStars} = useSelector(selectProgress);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const progressSummary = `Level ${level}, ${formatCount(totalStars, 'star')}`;

  function confirmReset() {
    dispatch(resetProgress());
    setIsConfirmingReset(false);
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title="Parent Area" />}
      primary={<SettingsPanels />}
      secondary={
        <>
          <SectionTitle title="Twistling" />
          <LinkTile
            color="pink"
            illustration="gift"
            title="Tip jar"
            detail="Optional, and unlocks nothing"
            onPress={() => navigation.navigate('TipJar')}
          />
          <LinkTile
            color="blue"
            illustration="book"
            title="About"
            detail="Privacy, credits and links"
            onPress={() => navigation.navigate('About')}
          />
          <SectionTitle title="Progress" />
          <LevelCard />
          <LinkTile
            color="orange"
            illustration="broom"
            title="Reset progress"
            detail={progressSummary}
            onPress={() => setIsConfirmingReset(true)}
          />
        </>
      }
      sheet={
        isConfirmingReset && (
          <ConfirmSheet
            illustration="broom"
            title="Reset progress?"
            message={`${progressSummary}, all points, lesson results and the best time will be lost for good. Settings stay as they are.`}
            confirm={{title: 'Reset', icon: 'trash', variant: 'destructive', onPress: confirmReset}}
            cancel={{title: 'Keep', icon: 'star', onPress: () => setIsConfirmingReset(false)}}
          />
        )
      }
    />
  );
}
