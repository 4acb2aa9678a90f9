import {useNavigation} from '@react-navigation/native';
import {Button, NoticeScreen, ScreenHeader} from '../../../components';
import {useNarration} from '../../../hooks';
import {FIRST_EDITOR_FACE} from '../editorFaces';

/** A camera state with its own actions as `children`. It always offers the editor too. */
export function CameraNotice({notice, children}) {
  const navigation = useNavigation();
  useNarration(`${notice.title}. ${notice.message}`);
  return (
    <NoticeScreen
      header={<ScreenHeader title="Scan" />}
      tileColor="blue"
      actions={
        <>
          {children}
          <Button
            title="Manual"
            icon="palette"
            variant={children ? 'secondary' : 'primary'}
            onPress={() => navigation.popTo('Editor', {face: FIRST_EDITOR_FACE})}
          />
        </>
      }
      {...notice}
    />
  );
}
