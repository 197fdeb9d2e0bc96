import { applyEmulatorEnvironment } from '../../dev/emulator-environment.js';

applyEmulatorEnvironment();
