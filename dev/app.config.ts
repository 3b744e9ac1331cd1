// The dev project differs from the app only in its entry points.
import appConfig from '../app/app.json';

export default appConfig;
