import { GoLiveScreen } from '../../screens/shows/go-live-screen';
import { ShowScreen } from '../../screens/shows/show-screen';

export const showRoutes = {
  GoLive: { screen: GoLiveScreen, linking: 'go-live', options: { title: 'Go live' } },
  Show: { screen: ShowScreen, linking: 'shows/:showId', options: { title: 'Live room' } },
};
