export { assertPhotosOwned } from './photos';
export { registerPhotos } from './register';
