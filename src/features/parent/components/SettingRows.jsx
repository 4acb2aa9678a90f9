import Slider from '@react-native-community/slider';
import {StyleSheet, Switch, View} from 'react-native';
import {AppText, Column, IconDisc, Row, SpringPressable} from '../../../components';
import {COLORS, RADIUS, SIZES, SURFACES} from '../../../theme/tokens';

const INACTIVE_TRACK_COLOR = '#C4C2D6';

function SettingLabel({icon, title, detail, children}) {
  return (
    <Row style={styles.row}>
      <IconDisc name={icon} size={44} />
      <View style={styles.fill}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" isSecondary>
          {detail}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

/** The whole row is the touch target; the switch only shows the value. */
export function SwitchRow({value, onChange, ...labelProps}) {
  return (
    <SpringPressable
      role="switch"
      label={labelProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <SettingLabel {...labelProps}>
        <View aria-hidden style={styles.passive}>
          <Switch
            value={value}
            thumbColor={COLORS.white}
            trackColor={{true: COLORS.confirmOnScene, false: INACTIVE_TRACK_COLOR}}
          />
        </View>
      </SettingLabel>
    </SpringPressable>
  );
}

export function SliderRow({icon, title, detail, valueText, ...sliderProps}) {
  return (
    <View>
      <SettingLabel icon={icon} title={title} detail={detail}>
        <AppText variant="label" color={COLORS.primary}>
          {valueText}
        </AppText>
      </SettingLabel>
      <Slider
        accessibilityLabel={title}
        tapToSeek
        thumbTintColor={COLORS.primary}
        minimumTrackTintColor={COLORS.primary}
        maximumTrackTintColor={INACTIVE_TRACK_COLOR}
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

/** `options` is a list of `{title, value}`. */
export function ChoiceRow({options, value, onChange, ...labelProps}) {
  return (
    <Column>
      <SettingLabel {...labelProps} />
      <Row role="radiogroup" aria-label={labelProps.title}>
        {options.map(option => {
          const isSelected = option.value === value;
          const {fill, content} = SURFACES.light.buttons[isSelected ? 'primary' : 'secondary'];
          return (
            <SpringPressable
              key={option.title}
              role="radio"
              label={`${labelProps.title}: ${option.title}`}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, {backgroundColor: fill}]}>
              <AppText variant="label" color={content}>
                {option.title}
              </AppText>
            </SpringPressable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: SIZES.touchTarget},
  fill: {flex: 1},
  passive: {pointerEvents: 'none'},
  slider: {height: SIZES.touchTarget},
  option: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
