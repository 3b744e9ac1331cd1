import { ImportExportScreen } from '../../screens/collection/import-export-screen';

export const collectionRoutes = {
  CollectionImport: {
    screen: ImportExportScreen,
    linking: 'collection/import',
    options: { title: 'Import and export' },
  },
};
