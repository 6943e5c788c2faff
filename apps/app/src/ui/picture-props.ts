export interface PictureProps {
  uri: string;
  fit: 'contain' | 'cover';
}
