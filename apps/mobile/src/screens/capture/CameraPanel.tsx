import type { AnalysisKind } from '@menu-calories/core';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, EmptyState, IconButton, Row, Stack, Touchable } from '../../components';
import { canOpenSystemSettings, openSystemSettings, useCameraAccess, Viewfinder } from '../../device';
import { CORNER, SPACE, themedStyles } from '../../theme';

const HINTS: Record<AnalysisKind, string> = {
  menu: 'Fill the frame with one page, or choose a screenshot from your library.',
  photo: 'Show the whole plate, from a little above.',
};

const NO_CAMERA_TITLES = {
  undecided: 'May we use the camera?',
  denied: 'Camera access is off',
  granted: 'The camera didn’t start',
};

interface Props {
  kind: AnalysisKind;
  busy: boolean;
  onPhoto: (photo: Promise<string>) => void;
  onLibrary: () => void;
}

/** The viewfinder and its controls, or the photo library where there is no camera to use. */
export function CameraPanel({ kind, busy, onPhoto, onLibrary }: Props): ReactElement | null {
  const styles = useStyles();
  const { status, request } = useCameraAccess();
  const viewfinder = useRef<ComponentRef<typeof Viewfinder>>(null);
  const [camera, setCamera] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [torch, setTorch] = useState(false);

  useEffect(() => {
    if (status === 'undecided') void request();
  }, [status, request]);

  if (status === 'checking') return null;
  // Asking and refused share one layout, so that the library button never moves under a finger.
  const denied = status === 'denied';
  if (status !== 'granted' || camera === 'failed') {
    return (
      <Card>
        <EmptyState
          icon="camera"
          title={NO_CAMERA_TITLES[status]}
          text={
            status === 'granted'
              ? 'Choose a picture from your library instead.'
              : 'Allow the camera to take a photo, or choose one from your library.'
          }
        >
          <Button icon="library" label="Choose from library" busy={busy} onPress={onLibrary} />
          {denied && canOpenSystemSettings && (
            <Button variant="secondary" label="Open Settings" onPress={openSystemSettings} />
          )}
        </EmptyState>
      </Card>
    );
  }

  return (
    <Stack fill gap="md">
      <View style={styles.frame}>
        <Viewfinder
          ref={viewfinder}
          style={StyleSheet.absoluteFill}
          torch={torch}
          onReady={() => setCamera('ready')}
          onFailure={() => setCamera('failed')}
        />
        <View style={styles.guide} />
      </View>
      <AppText variant="small" centered>
        {HINTS[kind]}
      </AppText>
      <Row style={styles.controls}>
        <Stack gap="xs" style={styles.control}>
          <IconButton
            icon="library"
            label="Choose from library"
            disabled={busy}
            style={styles.side}
            onPress={onLibrary}
          />
          <AppText aria-hidden variant="tab">
            Library
          </AppText>
        </Stack>
        <Touchable
          aria-label="Take photo"
          disabled={busy || camera !== 'ready'}
          style={styles.shutter}
          onPress={() => viewfinder.current && onPhoto(viewfinder.current.takePhoto())}
        >
          <View style={styles.shutterCore} />
        </Touchable>
        <Stack gap="xs" style={styles.control}>
          <IconButton
            icon={torch ? 'flash' : 'flashOff'}
            label="Light"
            role="switch"
            aria-checked={torch}
            style={[styles.side, torch && styles.lit]}
            onPress={() => setTorch(!torch)}
          />
          <AppText aria-hidden variant="tab">
            Light
          </AppText>
        </Stack>
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, minHeight: 220, overflow: 'hidden', borderRadius: CORNER.hero, backgroundColor: palette.onAccent },
  guide: {
    flex: 1,
    margin: SPACE.lg,
    borderRadius: CORNER.panel,
    borderWidth: 2,
    borderColor: palette.accent,
    pointerEvents: 'none',
  },
  controls: { justifyContent: 'space-evenly' },
  control: { alignItems: 'center' },
  side: { width: 56, height: 56 },
  lit: { borderColor: palette.warning, backgroundColor: palette.warningWash },
  shutter: { width: 80, height: 80, padding: 5, borderRadius: CORNER.round, borderWidth: 3, borderColor: palette.ink },
  shutterCore: { flex: 1, borderRadius: CORNER.round, backgroundColor: palette.accent },
}));
