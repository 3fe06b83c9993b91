import { Linking } from 'react-native';
import type { Links } from '../types';

export function createLinks(): Links {
  return { openUrl: url => Linking.openURL(url) };
}
