import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// A fixed seed makes every run generate the same cases. FAST_CHECK_SEED selects other cases.
configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1) });

beforeEach(() => AsyncStorage.clear());
