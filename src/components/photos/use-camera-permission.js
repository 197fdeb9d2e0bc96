import { useEffect, useState } from 'react';

import { useServices } from '../../common/services-context.js';

/** Asks for the permission on first use and reads it again after Settings. */
export function useCameraPermission() {
  const { appState, camera } = useServices();
  const [permission, setPermission] = useState(() => camera.getPermission());

  useEffect(() => {
    if (camera.getPermission() === 'undetermined') {
      camera.requestPermission().then(setPermission);
    }
    return appState.subscribe(() => {
      if (camera.getPermission() === 'granted') {
        setPermission('granted');
      }
    });
  }, [appState, camera]);

  return permission;
}
