export { NewPhotoScreen as default } from '../../../features/photos/new-photo-screen';
