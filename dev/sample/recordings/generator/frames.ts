import { join } from 'node:path';
import sharp from 'sharp';
import { POSES, type Pose } from '../../art/poses';
import { drawFrame } from '../../art/scene';
import { blend } from '../../art/skeleton';
import { timelineOf, type Video } from '../recording';

// A move and the pause after it take two seconds; a hold has one frame a second.
const MOVE_FRAMES = 18;
const MOVE_FRAME_SEC = 0.08;
const MOVE_SEC = 2;

const ease = (share: number): number => (1 - Math.cos(share * Math.PI)) / 2;

/** Draws a video's frames into a folder, and returns their list for ffmpeg's concat reader. */
export const drawFrames = async (
  video: Video,
  folder: string,
): Promise<string> => {
  const entries: string[] = [];
  const show = async (pose: Pose, durations: number[]): Promise<void> => {
    const name = `${entries.length}.png`;
    await sharp(Buffer.from(drawFrame(video.scenery, pose)))
      .removeAlpha()
      .png({ compressionLevel: 1 })
      .toFile(join(folder, name));
    entries.push(
      ...durations.map(
        seconds => `file ${name}\nduration ${seconds.toFixed(2)}`,
      ),
    );
  };

  // The move comes at the end of a hold, so a seek to a pose's start shows that pose.
  for (const [index, { poseId, startSec, endSec }] of timelineOf(
    video,
  ).entries()) {
    const next = video.poses[index + 1];
    await show(
      POSES[poseId],
      Array(endSec - startSec - (next ? MOVE_SEC : 0)).fill(1),
    );
    if (next) {
      for (let frame = 0; frame < MOVE_FRAMES; frame++) {
        await show(
          blend(POSES[poseId], POSES[next], ease(frame / MOVE_FRAMES)),
          [MOVE_FRAME_SEC],
        );
      }
      await show(POSES[next], [MOVE_SEC - MOVE_FRAMES * MOVE_FRAME_SEC]);
    }
  }
  return entries.join('\n');
};
