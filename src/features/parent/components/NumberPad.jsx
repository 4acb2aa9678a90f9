import {StyleSheet} from 'react-native';
import {Button, Column, Row} from '../../../components';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function NumberPad({canSubmit, onDigit, onDelete, onSubmit}) {
  const renderDigit = digit => (
    <Button
      key={digit}
      title={digit}
      variant="secondary"
      style={styles.key}
      onPress={() => onDigit(digit)}
    />
  );
  return (
    <Column>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits[0]}>{digits.map(renderDigit)}</Row>
      ))}
      <Row>
        <Button
          label="Delete"
          icon="delete-left"
          variant="secondary"
          style={styles.key}
          onPress={onDelete}
        />
        {renderDigit('0')}
        <Button
          label="Check answer"
          icon="check"
          isDisabled={!canSubmit}
          style={styles.key}
          onPress={onSubmit}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  key: {flex: 1},
});
