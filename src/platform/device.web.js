import { loadAsync } from 'expo-font';

// The gesture library is large, and on the web only the photo carousel needs it.
export { View as GestureRoot } from 'react-native';

export function prepareDevice() {
  loadAsync({
    'Caprasimo-Regular': require('../../assets/fonts/Caprasimo-Regular.ttf'),
    Ionicons: require('react-native-vector-icons/Fonts/Ionicons.ttf'),
  }).catch(() => {
    // Offline on a first visit: the system's typeface stands in.
  });
}
