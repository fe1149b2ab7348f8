import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AppText, Button, Notice, Screen, showToast } from '../components';
import type { ScreenProps } from '../navigation/routes';
import { chooseImages, createAnalysis, useAllowanceLabel, useProfile } from '../state';
import { CameraPanel } from './capture/CameraPanel';
import { askForConsent, NO_CONSENT_MESSAGE } from './capture/consent';
import { PageReview } from './capture/PageReview';
import { usePages } from './capture/usePages';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { kind, uris } = route.params;
  const { pages, room, busy, error, add, remove } = usePages(kind);
  const consented = useProfile((profile) => profile.aiConsent);
  const allowance = useAllowanceLabel();
  const [addingPage, setAddingPage] = useState(false);
  const [sending, setSending] = useState(false);
  const reviewing = pages.length > 0 && !addingPage;

  // Going back from a further page returns to the pages so far, rather than losing them.
  usePreventRemove(addingPage, () => setAddingPage(false));

  async function take(source: Promise<string[]>): Promise<void> {
    if (await add(source)) setAddingPage(false);
  }

  // A purchase and a recovered picture both lead here without passing the consent gate.
  const onOpen = useEffectEvent((allowed: boolean) => {
    if (!allowed) {
      showToast(NO_CONSENT_MESSAGE);
      navigation.goBack();
    } else if (uris) void take(Promise.resolve(uris));
  });
  useEffect(() => {
    void Promise.resolve(useProfile.getState().aiConsent || askForConsent()).then((allowed) => onOpen(allowed));
  }, []);

  async function send(): Promise<void> {
    setSending(true);
    try {
      navigation.replace('Analyzing', { analysisId: await createAnalysis(kind, [...pages]) });
    } catch {
      setSending(false);
      showToast('The picture couldn’t be saved. Free some space on your phone and try again.');
    }
  }

  const sendLabel = kind === 'photo' ? 'Estimate meal' : pages.length > 1 ? `Read ${pages.length} pages` : 'Read menu';
  return (
    <Screen
      title={addingPage ? `Page ${pages.length + 1}` : kind === 'menu' ? 'Scan a menu' : 'Photo a meal'}

      footer={
        reviewing && (
          <>
            <Button icon="sparks" label={sendLabel} busy={sending} onPress={send} />
            {room > 0 && (
              <Button variant="secondary" icon="plus" label="Add a page" onPress={() => setAddingPage(true)} />
            )}
          </>
        )
      }
    >
      {error !== undefined && <Notice alert tone="danger" icon="warning" text={error} />}
      {reviewing ? (
        <>
          <PageReview pages={pages} onRemove={remove} />
          <AppText variant="small" centered>
            {`Uses one analysis, only if it works. You have ${allowance}.`}
          </AppText>
        </>
      ) : (
        consented && (
          <CameraPanel
            kind={kind}
            busy={busy}
            onPhoto={(photo) => take(photo.then((uri) => [uri]))}
            onLibrary={() => take(chooseImages(kind, room))}
          />
        )
      )}
    </Screen>
  );
}
