import { View } from 'react-native';

/** In place of iOS's calendar view. The library's JavaScript around it is real. */
export default function Calendar(props: object) {
  return <View {...props} testID="calendar" />;
}
