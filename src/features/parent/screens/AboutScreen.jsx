import Constants from 'expo-constants';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, CubePicture, Panel, Screen, ScreenHeader, SectionTitle} from '../../../components';
import {SOLVED_STICKERS} from '../../../engine';
import {useServices} from '../../../services/ServicesContext';
import {CREDITS, OUTBOUND_LINKS, PRIVACY_POLICY} from '../aboutContent';
import {LinkTile} from '../components/LinkTile';

function TextSection({title, paragraphs}) {
  return (
    <>
      <SectionTitle title={title} />
      <Panel>
        {paragraphs.map(paragraph => (
          <View key={paragraph.title}>
            <AppText variant="label">{paragraph.title}</AppText>
            <AppText variant="caption" isSecondary maxFontSizeMultiplier={0}>
              {paragraph.text}
            </AppText>
          </View>
        ))}
      </Panel>
    </>
  );
}

function OutboundLink({url, detail, ...tileProps}) {
  const {links} = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <LinkTile
      role="link"
      color="neutral"
      icon="arrow-up-right-from-square"
      detail={hasFailed ? `No browser could open ${url}` : detail}
      onPress={() => links.openURL(url).catch(() => setHasFailed(true))}
      {...tileProps}
    />
  );
}

export function AboutScreen() {
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title="About" />}
      primary={
        <>
          <Panel isRow>
            <CubePicture viewStickers={SOLVED_STICKERS} size={72} />
            <View style={styles.name}>
              <AppText variant="headline">Twistling</AppText>
              <AppText isSecondary>{`Version ${Constants.expoConfig?.version}`}</AppText>
            </View>
          </Panel>
          <TextSection title="Privacy policy" paragraphs={PRIVACY_POLICY} />
        </>
      }
      secondary={
        <>
          <SectionTitle title="Links" />
          {OUTBOUND_LINKS.map(link => (
            <OutboundLink key={link.url} {...link} />
          ))}
          <TextSection title="Credits and licenses" paragraphs={CREDITS} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
});
