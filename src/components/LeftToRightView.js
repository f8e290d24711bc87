import { I18nManager, View } from 'react-native';

/** A view for geometry: a right-to-left system language does not mirror its content. */
export function LeftToRightView({ style, ...viewProps }) {
  return <View style={[I18nManager.isRTL && { direction: 'ltr' }, style]} {...viewProps} />;
}
