import { getRandomValues, subtle } from 'react-native-quick-crypto';
import type { Cryptography } from '../types/cryptography';

export const cryptography: Cryptography = {
  getRandomValues(bytes) {
    getRandomValues(bytes);
    return bytes;
  },
  subtle,
};
