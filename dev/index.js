import {Platform} from 'react-native';

if (Platform.OS === 'web') {
  require('./browser/startPreview');
} else {
  require('./startOnPhone');
}
