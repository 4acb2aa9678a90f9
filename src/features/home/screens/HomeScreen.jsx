import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  AppText,
  IconButton,
  LevelCard,
  PictureTile,
  Row,
  Screen,
  TileIllustration,
  TotalStars,
  useWindowLayout,
} from '../../../components';
import {selectGuide} from '../../../store';
import {COLORS} from '../../../theme/tokens';
import {HeroCard} from '../components/HeroCard';

export function HomeScreen({navigation}) {
  const {isSplit} = useWindowLayout();
  const hasUnfinishedGuide = useSelector(state => selectGuide(state) !== null);

  return (
    <Screen
      stackedFlex={[2.8, 1]}
      sideBySideFlex={[1.1, 1]}
      header={
        <Row>
          <AppText
            variant="display"
            role="heading"
            color={COLORS.primary}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.name}>
            Twistling
          </AppText>
          <TotalStars />
          <IconButton
            icon="gear"
            label="For grown-ups"
            onPress={() => navigation.navigate('ParentalGate', {targetRoute: 'ParentArea'})}
          />
        </Row>
      }
      primary={
        <>
          {!isSplit && <LevelCard />}
          <HeroCard
            subtitle={hasUnfinishedGuide ? 'Your cube is waiting' : 'One turn at a time'}
            onPress={() => navigation.navigate(hasUnfinishedGuide ? 'GuideResume' : 'InputChoice')}
          />
        </>
      }
      secondary={
        <>
          {isSplit && <LevelCard />}
          <TileGroup>
            <PictureTile
              color="green"
              title="Academy"
              subtitle="Play and learn"
              onPress={() => navigation.navigate('Academy')}>
              <TileIllustration name="cap" />
            </PictureTile>
            <PictureTile
              color="pink"
              title="Themes"
              subtitle="Dress your cube"
              onPress={() => navigation.navigate('Themes')}>
              <TileIllustration name="fox" />
            </PictureTile>
          </TileGroup>
        </>
      }
    />
  );
}

function TileGroup({children}) {
  const {isSideBySide, isShort} = useWindowLayout();
  return (
    <Row flex={1} align="stretch" style={isSideBySide && !isShort && styles.column}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
  column: {flexDirection: 'column'},
});
