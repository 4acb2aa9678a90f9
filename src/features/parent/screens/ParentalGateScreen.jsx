import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Column,
  Illustration,
  Row,
  Screen,
  ScreenHeader,
  useWindowLayout,
} from '../../../components';
import {useServices} from '../../../services/ServicesContext';
import {COLORS, RADIUS, SPACING, TILE_COLORS} from '../../../theme/tokens';
import {NumberPad} from '../components/NumberPad';
import {createGateProblem} from '../gateProblem';

const RETRY_MESSAGE = 'Not quite. Here is a new one.';
const MAX_DIGIT_COUNT = 3;
const ANSWER_BOX = {width: 112, height: 72};

/** Replaces itself with `route.params.targetRoute`, so Back from the target skips the gate. */
export function ParentalGateScreen({navigation, route}) {
  const {accessibility} = useServices();
  const {scale} = useWindowLayout();
  const [problem, setProblem] = useState(() => createGateProblem(null));
  const [answer, setAnswer] = useState('');
  const [isRetry, setIsRetry] = useState(false);

  function checkAnswer() {
    if (Number(answer) === problem.product) {
      navigation.replace(route.params.targetRoute);
      return;
    }
    setProblem(createGateProblem(problem));
    setAnswer('');
    setIsRetry(true);
    accessibility.announceForAccessibility(RETRY_MESSAGE);
  }

  return (
    <Screen
      header={<ScreenHeader title="For grown-ups" />}
      primary={
        <Column flex={1} align="center" justify="center">
          <Illustration name="lock" size={92} />
          <AppText isSecondary isCentered>
            {isRetry ? RETRY_MESSAGE : 'Ask a grown-up to answer this'}
          </AppText>
          <Row>
            <AppText variant="banner">{`${problem.a} × ${problem.b} =`}</AppText>
            <View
              accessible
              role="status"
              aria-label={`Answer: ${answer || 'empty'}`}
              style={[
                styles.answer,
                {minWidth: ANSWER_BOX.width * scale, minHeight: ANSWER_BOX.height * scale},
              ]}>
              <AppText variant="banner">{answer}</AppText>
            </View>
          </Row>
        </Column>
      }
      secondary={
        <NumberPad
          canSubmit={answer !== ''}
          onDigit={digit => setAnswer(typed => (typed + digit).slice(0, MAX_DIGIT_COUNT))}
          onDelete={() => setAnswer(typed => typed.slice(0, -1))}
          onSubmit={checkAnswer}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  answer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: TILE_COLORS.purple.accent,
    backgroundColor: COLORS.card,
  },
});
