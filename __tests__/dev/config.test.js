import { HOST, PORTS } from '../../dev/config.js';
import firebaseConfig from '../../firebase.dev.json';

test.each(['auth', 'firestore', 'functions', 'hub'])(
  'uses the address that firebase.dev.json assigns to %s',
  name => {
    expect(firebaseConfig.emulators[name]).toEqual({
      host: HOST,
      port: PORTS[name],
    });
  },
);
