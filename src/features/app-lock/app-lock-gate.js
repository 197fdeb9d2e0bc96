import { ScreenCover } from '../../components/auth/screen-cover.js';
import { LockScreen } from './lock-screen.js';
import { useAppLock } from './use-app-lock.js';

export function AppLockGate({ children }) {
  const { lockCount, unlockApp } = useAppLock();
  // The key remounts LockScreen, so that every resume prompts again.
  const cover =
    lockCount > 0 ? <LockScreen key={lockCount} onUnlock={unlockApp} /> : null;

  return <ScreenCover cover={cover}>{children}</ScreenCover>;
}
