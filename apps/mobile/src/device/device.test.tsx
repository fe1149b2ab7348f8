import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { AppState, Linking } from 'react-native';
import { confirmHaptic, openSystemSettings, PictureError, useCameraAccess, Viewfinder } from '.';
import { apiAddress } from '../api/address';
import { chooseImages, recoverImages, retryWrites } from '../state';
import { Camera, takePictureAsync } from '../testing/camera';
import { readText, removeAllFiles, removeFiles, writeText } from './files';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

test('a denied camera is granted after a visit to the system’s Settings', async () => {
  const { result } = renderHook(useCameraAccess);
  await waitFor(() => expect(result.current.status).toBe('undecided'));
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });
  await act(result.current.request);
  expect(result.current.status).toBe('denied');

  openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ granted: true, status: 'granted' });
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(result.current.status).toBe('granted');
});

test('the viewfinder gives its photo, or a message for the diner', async () => {
  const viewfinder = createRef();
  render(<Viewfinder ref={viewfinder} />);
  takePictureAsync.mockResolvedValueOnce({ uri: 'file:///photo.jpg' }).mockRejectedValueOnce(new Error('busy'));
  expect(await viewfinder.current.takePhoto()).toBe('file:///photo.jpg');
  await expect(viewfinder.current.takePhoto()).rejects.toBeInstanceOf(PictureError);
});

test('the picker gives its pictures, or none when dismissed', async () => {
  launchImageLibraryAsync
    .mockResolvedValueOnce({ assets: [{ uri: 'a' }, { uri: 'b' }] })
    .mockResolvedValueOnce({ assets: null });
  expect(await chooseImages('menu', 6)).toEqual(['a', 'b']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 6 }));
  expect(await chooseImages('menu', 6)).toEqual([]);
});

test('a pick that Android interrupted comes back with its kind', async () => {
  launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  void chooseImages('photo', 1);
  await retryWrites();
  getPendingResultAsync
    .mockResolvedValueOnce({ assets: [{ uri: 'a' }] })
    .mockResolvedValueOnce({ code: 'ERR', message: '' });
  expect(await recoverImages()).toEqual({ kind: 'photo', uris: ['a'] });
  expect(await recoverImages()).toBeNull();
});

test('files are written, replaced and removed by name', async () => {
  await writeText('a.json', 'first');
  await writeText('a.json', '麻婆豆腐');
  await writeText('b.json', 'other');
  expect(await readText('a.json')).toBe('麻婆豆腐');
  await removeFiles(['a.json', 'never-written.json']);
  expect([await readText('a.json'), await readText('b.json')]).toEqual([undefined, 'other']);
  await removeAllFiles();
  expect(await readText('b.json')).toBeUndefined();
});

test('a phone without haptics logs all the same', () => {
  notificationAsync.mockRejectedValueOnce(new Error('unavailable'));
  confirmHaptic();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('in development the API is on the computer that serves the app', () => {
  expect(apiAddress()).toBe('http://192.168.1.20:8787');
});
