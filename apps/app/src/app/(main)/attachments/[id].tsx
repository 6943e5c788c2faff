export { AttachmentScreen as default } from '../../../features/files/attachment-screen';
