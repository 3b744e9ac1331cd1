export { assertPhotosOwned } from './photos';
export { registerPhotos } from './register';
export { removePhotos } from './removal';
