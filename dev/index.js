import { registerRootComponent } from 'expo';
import App from '../App';
import { indexBank } from '../src/domain/bank';
import { getBankContent } from '../src/services/bankService';
import { createServices } from '../src/services/createServices';
import { createFakeSpeechEngine } from './fakeSpeechEngine';
import { createMemoryStorage } from './memoryStorage';
import { createSampleRounds, createStorageEntries } from './sampleHistory';

const rounds = createSampleRounds({
  bank: indexBank(getBankContent()),
  attemptCount: 900,
  dayCount: 45,
  nowMs: Date.now(),
});

const services = {
  ...createServices(),
  storage: createMemoryStorage({ entries: createStorageEntries({ rounds }) }),
  speechEngine: createFakeSpeechEngine(),
};

registerRootComponent(() => <App services={services} />);
