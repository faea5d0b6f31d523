import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { type CameraImage, CHANNEL_COUNT, IMAGE_SIDE } from '@fitness/pose/pipeline';
import { z } from 'zod';

/** What a mid-range phone processes. */
const FRAMES_PER_SEC = 15;
const IMAGE_BYTE_COUNT = IMAGE_SIDE * IMAGE_SIDE * CHANNEL_COUNT;
/** ffmpeg also decodes still images and plain text as video. */
const NON_VIDEO_FORMAT_PATTERN = /^(tty|image2|\w+_pipe)$/;

const probeSchema = z.object({
  format: z.object({ format_name: z.string(), duration: z.coerce.number().optional() }),
  streams: z.array(
    z.object({
      width: z.number(),
      height: z.number(),
      sample_aspect_ratio: z.string().default('1:1'),
      side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
    }),
  ),
});

export interface Video {
  /** With the `file:` protocol, so that a colon in a file name does not select another protocol. */
  url: string;
  /** As displayed: a phone stores portrait video sideways, with a rotation in its metadata. */
  frameSize: CameraImage['frameSize'];
  /** Undefined if the container does not state it. */
  durationSec: number | undefined;
}

function getLastLine(output: string): string {
  return output.trim().split('\n').at(-1) ?? '';
}

async function runProbe(url: string): Promise<string> {
  const options = '-v error -select_streams v:0 -show_streams -show_format -of json'.split(' ');
  try {
    return (await promisify(execFile)('ffprobe', [...options, url])).stdout;
  } catch (error) {
    const { code, stderr = '' } = error as { code?: string | number; stderr?: string };
    const message =
      code === 'ENOENT'
        ? 'video input requires ffmpeg, and ffprobe is not on PATH'
        : `invalid video: ${getLastLine(stderr).replace(`${url}: `, '')}`;
    throw new Error(message, { cause: error });
  }
}

export async function probeVideo(filePath: string): Promise<Video> {
  const url = `file:${filePath}`;
  const { format, streams } = probeSchema.parse(JSON.parse(await runProbe(url)));
  const [stream] = streams;
  if (stream === undefined || stream.width === 0) throw new Error('invalid video: no video stream');
  if (NON_VIDEO_FORMAT_PATTERN.test(format.format_name)) {
    throw new Error(`invalid video: format ${format.format_name} is not a video format`);
  }

  const [pixelWidth, pixelHeight] = stream.sample_aspect_ratio.split(':').map(Number);
  const width = stream.width * (pixelWidth && pixelHeight ? pixelWidth / pixelHeight : 1);
  const { height } = stream;
  const isSideways = stream.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  const frameSize = isSideways ? { width: height, height: width } : { width, height };
  return { url, frameSize, durationSec: format.duration };
}

/** Does what the resizer does on the phone. ffmpeg applies the rotation before these filters. */
function createLetterboxFilter({ width, height }: Video['frameSize']): string {
  const scale = IMAGE_SIDE / Math.max(width, height);
  return [
    `fps=${FRAMES_PER_SEC}`,
    `scale=${Math.round(width * scale)}:${Math.round(height * scale)}:flags=bilinear`,
    'format=rgb24',
    `pad=${IMAGE_SIDE}:${IMAGE_SIDE}:(ow-iw)/2:(oh-ih)/2`,
  ].join(',');
}

/** Yields the frames of `video`. Every image uses the same pixel buffer. */
export async function* readImages({ url, frameSize }: Video): AsyncGenerator<CameraImage> {
  const inputOptions = ['-v', 'error', '-nostdin', '-i', url, '-map', '0:v:0'];
  const outputOptions = ['-vf', createLetterboxFilter(frameSize), '-f', 'rawvideo', '-'];
  const ffmpeg = spawn('ffmpeg', [...inputOptions, ...outputOptions]);
  await once(ffmpeg, 'spawn');
  const errorOutput = text(ffmpeg.stderr);
  const closed = once(ffmpeg, 'close');

  const pixels = Buffer.alloc(IMAGE_BYTE_COUNT);
  let byteIndex = 0;
  let frameCount = 0;
  try {
    for await (const chunk of ffmpeg.stdout as AsyncIterable<Buffer>) {
      for (let chunkIndex = 0; chunkIndex < chunk.length;) {
        const copiedCount = chunk.copy(pixels, byteIndex, chunkIndex);
        chunkIndex += copiedCount;
        byteIndex += copiedCount;
        if (byteIndex < IMAGE_BYTE_COUNT) continue;
        yield {
          pixels: pixels.buffer,
          frameSize,
          timestampMs: (frameCount * 1000) / FRAMES_PER_SEC,
        };
        byteIndex = 0;
        frameCount += 1;
      }
    }
    await closed;
  } finally {
    ffmpeg.kill();
  }
  if (ffmpeg.exitCode !== 0 || frameCount === 0) {
    throw new Error(`invalid video: ${getLastLine(await errorOutput) || 'no frame was decoded'}`);
  }
}
