export { buildWebApp as default } from '@lca/dev/testing/web-build';
