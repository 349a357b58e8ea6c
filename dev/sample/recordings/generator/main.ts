// Remakes the recordings named on the command line, or all of them. Needs ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { RECORDINGS } from '../all';
import { pathOf, timelineOf, type Recording } from '../recording';
import { drawFrames } from './frames';
import { SAMPLE_RATE, synthesise } from './sound';

const SOUND_INPUT = `-f s16le -ar ${SAMPLE_RATE} -ac 1 -i sound.pcm`;
const AAC =
  '-c:a aac -aac_coder fast -q:a 0.05 -cutoff 900 -aac_pns 0 -aac_tns 0';
const H264 = [
  '-f concat -i frames.txt -fps_mode vfr -vf scale=out_color_matrix=bt709,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-c:v libx264 -preset slow -qp 34 -i_qfactor 0.35 -g 200 -bf 0 -sc_threshold 0 -threads 2',
].join(' ');
const MP4 = '-movflags +faststart';
// ffmpeg mistimes the last segment unless the frame rate is constant.
const HLS =
  '-fps_mode cfr -r 12.5 -hls_time 10 -hls_playlist_type vod -hls_segment_type fmp4';

const record = async (recording: Recording, folder: string): Promise<void> => {
  await writeFile(join(folder, 'sound.pcm'), synthesise(recording));
  let options = [SOUND_INPUT, AAC, MP4];
  if (recording.kind === 'video') {
    await writeFile(
      join(folder, 'frames.txt'),
      await drawFrames(recording, folder),
    );
    const keyFrames = `-force_key_frames ${timelineOf(recording).map(hold => hold.startSec)}`;
    options = [SOUND_INPUT, H264, keyFrames, AAC, recording.hls ? HLS : MP4];
  }
  await mkdir(dirname(pathOf(recording)), { recursive: true });
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-y', ...options.join(' ').split(' '), pathOf(recording)],
    { cwd: folder, stdio: 'inherit' },
  );
};

const named = process.argv.slice(2);
for (const recording of RECORDINGS.filter(
  ({ id }) => named.length === 0 || named.includes(id),
)) {
  const folder = await mkdtemp(join(tmpdir(), 'remanso-recording-'));
  await record(recording, folder).finally(() =>
    rm(folder, { recursive: true }),
  );
  console.log(pathOf(recording));
}
