import {Button, NoticeScreen, ScreenHeader} from '../../../components';
import {useTipJar} from '../hooks/useTipJar';

const NOTICES = {
  loading: {
    illustration: 'gift',
    title: 'Opening the tip jar',
    message: 'Asking the store for the price.',
  },
  ready: {
    illustration: 'gift',
    title: 'Enjoying Twistling?',
    message: 'It is free, with no ads. A tip unlocks nothing; it only says thank you.',
  },
  purchasing: {
    illustration: 'hourglass',
    title: 'Over to the store',
    message: 'Finish or cancel in the store’s own window.',
  },
  purchased: {
    illustration: 'heart',
    title: 'Thank you!',
    message: 'Your tip helps keep Twistling free for every child.',
  },
  cancelled: {
    illustration: 'wavingHand',
    title: 'No tip was sent',
    message: 'Nothing was charged. Everything stays free.',
  },
  pending: {
    illustration: 'hourglass',
    title: 'Waiting for approval',
    message: 'The store will finish the tip once it is approved. You can leave this page.',
  },
  failed: {
    illustration: 'cloud',
    title: 'Tips unavailable right now.',
    message: 'The rest of Twistling works as always.',
  },
};

export function TipJarScreen({navigation}) {
  const {status, product, buyTip, reloadProduct} = useTipJar();
  const buyAction = {title: `Leave a ${product?.displayPrice} tip`, icon: 'heart', onPress: buyTip};
  const waitAction = {title: 'One moment', isBusy: true, onPress: buyTip};
  const closeAction = {
    title: 'Done',
    icon: 'check',
    variant: 'confirm',
    onPress: navigation.goBack,
  };
  const actions = {
    loading: waitAction,
    ready: buyAction,
    purchasing: waitAction,
    purchased: closeAction,
    cancelled: buyAction,
    pending: closeAction,
    failed: {title: 'Try again', icon: 'rotate-right', onPress: reloadProduct},
  };

  return (
    <NoticeScreen
      header={<ScreenHeader title="Tip jar" />}
      tileColor="pink"
      actions={<Button {...actions[status]} />}
      {...NOTICES[status]}
    />
  );
}
