// The dev project differs from the app in its entry points, and in that iOS may use plain HTTP on the local network.
// On Android, a debug build's own manifest allows plain HTTP.
import appConfig from '../app/app.json';

const { ios } = appConfig.expo;
const infoPlist = {
  ...ios.infoPlist,
  NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
  NSLocalNetworkUsageDescription: 'Connect to the development server.',
};

export default { ...appConfig.expo, ios: { ...ios, infoPlist } };
