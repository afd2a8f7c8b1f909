import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Dialogs and sheets resolve after their closing animation, which can exceed the default of 1 s.
configure({ asyncUtilTimeout: 10_000 });

// react-native-modal uses InteractionManager, so React Native prints this in every screen test.
const printWarning = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) printWarning(...args);
};

// A fixed seed makes every run generate the same cases. FAST_CHECK_SEED selects other cases.
configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1) });

beforeEach(() => AsyncStorage.clear());
