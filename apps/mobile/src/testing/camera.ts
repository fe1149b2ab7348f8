import { useImperativeHandle } from 'react';

const undecided = async () => ({ granted: false, status: 'undetermined' });

export const Camera = {
  getCameraPermissionsAsync: jest.fn(undecided),
  requestCameraPermissionsAsync: jest.fn(undecided),
};
export const takePictureAsync = jest.fn();

export function CameraView({ ref }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  return null;
}
