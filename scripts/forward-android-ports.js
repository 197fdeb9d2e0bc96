// Makes the Firebase emulators reachable at 127.0.0.1 on the connected Android device.
import { execFileSync } from 'node:child_process';
import { PORTS } from '../dev/config.js';

for (const port of [PORTS.auth, PORTS.firestore, PORTS.functions]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
