import type { CaptionTrack } from '@remanso/core/model/playback';
import { selectCaptions } from '../../store/player/captionsSlice';
import { useAppSelector } from '../useStore';

/** Returns the track in the chosen language, or else the first. Undefined while captions are off. */
export const useCaptionTrack = (
  tracks: CaptionTrack[] = [],
): CaptionTrack | undefined => {
  const { language } = useAppSelector(selectCaptions);
  return language
    ? (tracks.find(track => track.language === language) ?? tracks[0])
    : undefined;
};
