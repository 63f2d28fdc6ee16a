// plugins/withWidgets.js registers these names.
export const IOS_WIDGET_NAME = 'RondelWidget';
export const ANDROID_WIDGET_NAMES = ['RondelSmall', 'RondelMedium'];
