import { Platform, View } from 'react-native';

/** While `isInert`, the content is out of reach of the keyboard and of screen readers. */
const InertView = ({ isInert, ...viewProps }) => (
  <View
    collapsable={false}
    aria-hidden={isInert}
    {...(Platform.OS === 'web' && { inert: isInert })}
    {...viewProps}
  />
);

export default InertView;
