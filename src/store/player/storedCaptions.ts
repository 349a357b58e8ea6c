import { storedPart } from '../persistence';
import {
  captionsChosen,
  selectCaptions,
  type CaptionChoice,
} from './captionsSlice';

export const storedCaptions = storedPart<CaptionChoice>({
  name: 'captions',
  version: 1,
  kind: 'cache',
  select: selectCaptions,
  restore: captionsChosen,
});
