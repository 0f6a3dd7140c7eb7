export { Fragment as ListHost } from 'react';
export { View as ListCell } from 'react-native';
