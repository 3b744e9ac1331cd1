import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage holds 6 MB by default, and a cached collection of 10,000 items takes most of that. */
const withStorageSize: ConfigPlugin = (appConfig) =>
  withGradleProperties(appConfig, (config) => {
    const otherEntries = config.modResults.filter(
      (entry) => entry.type !== 'property' || entry.key !== PROPERTY_KEY,
    );
    return {
      ...config,
      modResults: [...otherEntries, { type: 'property', key: PROPERTY_KEY, value: '200' }],
    };
  });

export default withStorageSize;
