export { PlaceSheet } from './PlaceSheet';
