import { fileURLToPath } from 'node:url';
import type { PoseId } from '../art/poses';
import type { Scenery } from '../art/scene';

export interface Video {
  kind: 'video';
  id: string;
  minutes: number;
  poses: PoseId[];
  scenery: Scenery;
  hls?: true;
}

export interface Audio {
  kind: 'audio';
  id: string;
  minutes: number;
  sound: 'meditation' | 'nidra' | 'breath' | 'bowls' | 'mantra';
}

export type Recording = Video | Audio;

export interface Hold {
  poseId: PoseId;
  startSec: number;
  endSec: number;
}

export const secondsOf = ({ minutes }: Recording): number => minutes * 60;

/** The poses share the video's length evenly, to the nearest five seconds. */
export const timelineOf = (video: Video): Hold[] => {
  const startOf = (index: number): number =>
    Math.round((secondsOf(video) * index) / video.poses.length / 5) * 5;
  return video.poses.map((poseId, index) => ({
    poseId,
    startSec: startOf(index),
    endSec: startOf(index + 1),
  }));
};

const fileNameOf = (recording: Recording): string => {
  if (recording.kind === 'audio') {
    return `${recording.id}.m4a`;
  }
  return recording.hls ? `${recording.id}/index.m3u8` : `${recording.id}.mp4`;
};

export const pathOf = (recording: Recording): string =>
  fileURLToPath(new URL(`files/${fileNameOf(recording)}`, import.meta.url));
