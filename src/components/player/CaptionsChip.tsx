import type { CaptionTrack } from '@remanso/core/model/playback';
import { useState, type FC } from 'react';
import { useCaptionTrack } from '../../hooks/player/useCaptionTrack';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import {
  CAPTION_SIZES,
  captionsChosen,
  selectCaptions,
} from '../../store/player/captionsSlice';
import { AppText, Chip, PillTabs, Sheet } from '../common';
import { CaptionText } from './CaptionText';

interface Props {
  tracks: CaptionTrack[];
}

export const CaptionsChip: FC<Props> = ({ tracks }) => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const activeLanguage = useCaptionTrack(tracks)?.language;
  const { size } = useAppSelector(selectCaptions);
  const [open, setOpen] = useState(false);
  const title = t('player.captions.title');

  return (
    <>
      <Chip
        icon={activeLanguage ? 'closed-caption' : 'closed-caption-outline'}
        label={title}
        note={activeLanguage?.toUpperCase()}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <PillTabs
          options={['off' as const, ...tracks.map(track => track.language)]}
          value={activeLanguage ?? 'off'}
          labelOf={choice =>
            t(choice === 'off' ? 'player.off' : `catalog.languages.${choice}`)
          }
          onChange={choice =>
            dispatch(
              captionsChosen({ language: choice === 'off' ? null : choice }),
            )
          }
        />
        <AppText variant="label" tone="muted">
          {t('player.captions.size')}
        </AppText>
        <PillTabs
          options={CAPTION_SIZES}
          value={size}
          labelOf={choice => t(`player.captions.sizes.${choice}`)}
          onChange={choice => dispatch(captionsChosen({ size: choice }))}
        />
        <CaptionText text={t('player.captions.sample')} />
      </Sheet>
    </>
  );
};
