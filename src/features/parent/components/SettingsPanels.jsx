import {useDispatch, useSelector} from 'react-redux';
import {Panel, SectionTitle} from '../../../components';
import {useSound, useSpeech} from '../../../hooks';
import {MAX_GUIDE_SPEED, MIN_GUIDE_SPEED, selectSettings, updateSettings} from '../../../store';
import {ChoiceRow, SliderRow, SwitchRow} from './SettingRows';

const SPOKEN_SAMPLE = 'Right side up. Great job!';

const REDUCE_MOTION_OPTIONS = [
  {title: 'System', value: null},
  {title: 'On', value: true},
  {title: 'Off', value: false},
];

export function SettingsPanels() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const speakText = useSpeech();
  const playSound = useSound();

  function changeNarration(narration) {
    dispatch(updateSettings({narration}));
    speakText(SPOKEN_SAMPLE);
  }

  function changeSoundEffects(sfx) {
    dispatch(updateSettings({sfx}));
    playSound('star');
  }

  function finishVolumeChange(narrationVolume) {
    dispatch(updateSettings({narrationVolume}));
    speakText(SPOKEN_SAMPLE);
  }

  return (
    <>
      <SectionTitle title="Sound" />
      <Panel>
        <SwitchRow
          icon="comment-dots"
          title="Narration"
          detail="Reads each step aloud"
          value={settings.narration}
          onChange={changeNarration}
        />
        <SliderRow
          icon="volume-high"
          title="Narration volume"
          detail="Let go to hear a sample"
          valueText={`${Math.round(settings.narrationVolume * 100)}%`}
          value={settings.narrationVolume}
          step={0.1}
          disabled={!settings.narration}
          onValueChange={narrationVolume => dispatch(updateSettings({narrationVolume}))}
          onSlidingComplete={finishVolumeChange}
        />
        <SwitchRow
          icon="music"
          title="Sound effects"
          detail="Turns, stars and cheers"
          value={settings.sfx}
          onChange={changeSoundEffects}
        />
      </Panel>
      <SectionTitle title="Motion" />
      <Panel>
        <SliderRow
          icon="gauge-high"
          title="Guide speed"
          detail="How fast the guide turns"
          valueText={`${settings.guideSpeed}x`}
          value={settings.guideSpeed}
          minimumValue={MIN_GUIDE_SPEED}
          maximumValue={MAX_GUIDE_SPEED}
          step={0.25}
          onValueChange={guideSpeed => dispatch(updateSettings({guideSpeed}))}
        />
        <ChoiceRow
          icon="universal-access"
          title="Reduce Motion"
          detail="Still pictures instead of animation"
          options={REDUCE_MOTION_OPTIONS}
          value={settings.reduceMotion}
          onChange={reduceMotion => dispatch(updateSettings({reduceMotion}))}
        />
      </Panel>
    </>
  );
}
