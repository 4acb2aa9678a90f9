import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {AcademyScreen} from '../features/academy/screens/AcademyScreen';
import {PracticeScreen} from '../features/academy/screens/PracticeScreen';
import {RoundResultScreen} from '../features/academy/screens/RoundResultScreen';
import {CameraAccessScreen} from '../features/cubeInput/screens/CameraAccessScreen';
import {EditorScreen} from '../features/cubeInput/screens/EditorScreen';
import {InputChoiceScreen} from '../features/cubeInput/screens/InputChoiceScreen';
import {ReviewScreen} from '../features/cubeInput/screens/ReviewScreen';
import {ScanScreen} from '../features/cubeInput/screens/ScanScreen';
import {GuideCompleteScreen} from '../features/guide/screens/GuideCompleteScreen';
import {GuideResumeScreen} from '../features/guide/screens/GuideResumeScreen';
import {GuideScreen} from '../features/guide/screens/GuideScreen';
import {HomeScreen} from '../features/home/screens/HomeScreen';
import {AboutScreen} from '../features/parent/screens/AboutScreen';
import {ParentalGateScreen} from '../features/parent/screens/ParentalGateScreen';
import {ParentAreaScreen} from '../features/parent/screens/ParentAreaScreen';
import {TipJarScreen} from '../features/parent/screens/TipJarScreen';
import {ThemesScreen} from '../features/themes/screens/ThemesScreen';
import {selectIsMotionReduced} from '../store';

const Stack = createNativeStackNavigator();

// iOS takes a horizontal swipe anywhere on the screen as Back.
const CUBE_SCREEN_OPTIONS = {gestureEnabled: false};

export function AppNavigator() {
  const isMotionReduced = useSelector(selectIsMotionReduced);
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, animation: isMotionReduced ? 'none' : 'default'}}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="InputChoice" component={InputChoiceScreen} />
      <Stack.Screen name="CameraAccess" component={CameraAccessScreen} />
      <Stack.Screen name="GuideResume" component={GuideResumeScreen} />
      <Stack.Screen name="GuideComplete" component={GuideCompleteScreen} />
      <Stack.Screen name="Academy" component={AcademyScreen} />
      <Stack.Screen name="RoundResult" component={RoundResultScreen} />
      <Stack.Screen name="Themes" component={ThemesScreen} />
      <Stack.Screen name="ParentalGate" component={ParentalGateScreen} />
      <Stack.Screen name="ParentArea" component={ParentAreaScreen} />
      <Stack.Screen name="TipJar" component={TipJarScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={CUBE_SCREEN_OPTIONS}>
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
