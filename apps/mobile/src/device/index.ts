export { useCameraAccess, Viewfinder, type CameraAccess, type ViewfinderHandle } from './camera';
export { confirmHaptic } from './haptics';
export { PictureError } from './PictureError';
export { preparePages, type PreparedPage } from './preparePages';
export { canOpenSystemSettings, openSystemSettings } from './systemSettings';
