import { signUp, startShow } from '@lca/dev/api-actions';
import { expectMovingPicture, getButton, getVisibleText } from './actions';
import { expect } from './fixtures';

/** A live show whose host publishes the browser's synthetic camera. */
export async function startBroadcast(environment, openApp) {
  const host = await signUp(environment.url);
  const show = await startShow(host);
  const hostPage = await openApp(`/shows/${show.id}`, host);
  await getButton(hostPage, 'Use this camera').click();
  await expectMovingPicture(hostPage);
  return { host, show, hostPage };
}

/** The behaviour that every stream provider must give. */
export function defineBroadcastTests(test) {
  test('after the host drops, a viewer sees "Stream ended.", and the picture returns with the restarted host', async ({
    environment,
    openApp,
  }) => {
    const { show, hostPage } = await startBroadcast(environment, openApp);
    const viewerPage = await openApp(`/shows/${show.id}`);
    await expectMovingPicture(viewerPage);

    await hostPage.goto('about:blank');
    await expect(getVisibleText(viewerPage, 'Stream ended.')).toBeVisible();

    await hostPage.goto('/');
    await expect(hostPage).toHaveURL(`/shows/${show.id}`);
    await expectMovingPicture(viewerPage);
  });
}
