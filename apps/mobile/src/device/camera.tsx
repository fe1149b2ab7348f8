import { Camera, CameraView } from 'expo-camera';
import { useCallback, useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { AppState, type StyleProp, type ViewStyle } from 'react-native';
import { PictureError } from './PictureError';

export interface CameraAccess {
  status: 'checking' | 'undecided' | 'granted' | 'denied';
  request: () => Promise<void>;
}

async function statusFrom(ask: typeof Camera.getCameraPermissionsAsync, otherwise: CameraAccess['status']) {
  try {
    const { granted, status } = await ask();
    if (granted) return 'granted';
    return status === 'denied' ? 'denied' : otherwise;
  } catch {
    return otherwise;
  }
}

/** The camera permission, read again when the diner comes back from the system's Settings. */
export function useCameraAccess(): CameraAccess {
  const [status, setStatus] = useState<CameraAccess['status']>('checking');

  useEffect(() => {
    const check = (): void =>
      void statusFrom(Camera.getCameraPermissionsAsync, 'undecided').then((found) =>
        // A browser reports a dismissed prompt as undecided, which would ask again on every return.
        setStatus((known) => (known === 'denied' && found === 'undecided' ? known : found)),
      );
    check();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => subscription.remove();
  }, []);

  const request = useCallback(
    async () => setStatus(await statusFrom(Camera.requestCameraPermissionsAsync, 'denied')),
    [],
  );
  return { status, request };
}

export interface ViewfinderHandle {
  /** Resolves to the photo's temporary address, for `preparePages`. */
  takePhoto: () => Promise<string>;
}

interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  style?: StyleProp<ViewStyle>;
  torch?: boolean;
  onReady?: () => void;
  onFailure?: () => void;
}

const FIRST_FRAME_MS = 5000;

/** A browser calls its camera ready before the first frame has arrived, so a quick tap waits for that frame. */
async function shoot(camera: CameraView, deadline: number): Promise<{ uri: string } | undefined> {
  try {
    return await camera.takePictureAsync({ quality: 0.95, shutterSound: false });
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY' || Date.now() > deadline) return undefined;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return shoot(camera, deadline);
  }
}

export function Viewfinder({ ref, style, torch, onReady, onFailure }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = camera.current && (await shoot(camera.current, Date.now() + FIRST_FRAME_MS));
      if (!photo)
        throw new PictureError('The camera did not take the photo. Try again, or choose one from your library.');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={style}
      facing="back"
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}
