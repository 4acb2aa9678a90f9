import {ScrollView, StyleSheet} from 'react-native';
import {Button, MessageCard, Row} from '../../../components';
import {useNarration} from '../../../hooks';

/** Shows and speaks `message`. `action` and `secondaryAction` are the props of its buttons. */
export function ReviewOutcome({message: {parentNote, ...message}, action, secondaryAction}) {
  useNarration(action.isBusy ? null : `${message.title} ${message.detail ?? ''}`);
  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.message}>
        <MessageCard
          color="yellow"
          illustration="magnifier"
          {...message}
          detail={parentNote ? `Grown-ups: ${parentNote}` : message.detail}
        />
      </ScrollView>
      <Row>
        {secondaryAction && <Button flex={1} variant="secondary" {...secondaryAction} />}
        <Button flex={5} {...action} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  message: {flexGrow: 0},
});
