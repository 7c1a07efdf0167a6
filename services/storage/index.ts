import AsyncStorage from '@react-native-async-storage/async-storage';

import { orderedDisk } from './orderedDisk';

export const disk = orderedDisk(AsyncStorage);
