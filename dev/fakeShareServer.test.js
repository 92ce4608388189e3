import { createFakeShareServer } from './fakeShareServer.js';
import { testShareClientContract } from './testing/shareClientContract.js';

testShareClientContract(createFakeShareServer);
