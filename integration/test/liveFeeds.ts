import { createFakeNetwork } from '../../app/dev/fakeNetwork';
import { SessionFeed } from '../../app/src/features/liveCoaching/channel/SessionFeed';

export const SENSOR_STATUS = { connection: 'connected', batteryPercent: 82 };
export const SHARED_SESSION_FIELDS = { state: 'live', endedAt: null, sharedLive: true };

function createChannelDependencies(liveChannel, caller) {
  return {
    liveChannel,
    network: createFakeNetwork(),
    runWithAccessToken: (operation) => operation(caller.accessToken),
  };
}

/** Resolves with the first truthy result of `selectValue(state)`. */
export function waitForState(store, selectValue) {
  return new Promise((resolve) => {
    const checkState = (state) => selectValue(state) && resolve(selectValue(state));
    store.subscribe(checkState);
    checkState(store.getState());
  });
}

/** Returns a function that joins the app's own client to a session's channel until the test ends. */
export function setUpFeeds() {
  const feeds = [];
  afterEach(() => feeds.splice(0).forEach((feed) => feed.leaveChannel()));
  return (liveChannel, caller, sessionId) => {
    const dependencies = createChannelDependencies(liveChannel, caller);
    const feed = new SessionFeed(dependencies, sessionId);
    feeds.push(feed);
    feed.joinChannel();
    return Object.assign(feed, {
      setOnline: (isOnline) => dependencies.network.setState({ isOnline }),
      waitUntil: (selectValue) => waitForState(feed.store, selectValue),
      waitForShots: (count) => feed.waitUntil(({ shots }) => shots.length === count && shots),
      waitForTexts: (count) =>
        feed.waitUntil(
          ({ messages }) => messages?.length === count && messages.map(({ text }) => text),
        ),
    });
  };
}
