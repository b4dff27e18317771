import { getClass, type Chapter, type ClassDetail, type ClassItem } from '@/lib/api/generated';

export type PlaybackRequest = {
  classItem: ClassItem;
  /** The planned session that finishing the class completes. */
  sessionId?: string;
  /** Overrides the saved position. */
  startSeconds?: number;
  /** A preview is free, and records neither a position nor a workout. */
  isPreview?: boolean;
};

export type PlaybackSource = {
  uri: string;
  /** The MP4, which is tried if the HLS stream at `uri` does not start. */
  fallbackUri?: string;
  chapters: Chapter[];
};

export class SubscriptionRequiredError extends Error {
  constructor(classId: number) {
    super(`The video of class ${classId} requires an entitlement.`);
  }
}

/** Fetches a class without the query cache, because its signed URLs expire. */
export async function fetchPlayableClass(
  classId: number,
  signal?: AbortSignal,
): Promise<ClassDetail & { videoUrl: string }> {
  const { data } = await getClass({ path: { id: classId }, signal });
  if (!data.videoUrl) throw new SubscriptionRequiredError(classId);
  return { ...data, videoUrl: data.videoUrl };
}

export async function fetchPlaybackSource(request: PlaybackRequest): Promise<PlaybackSource> {
  const { id } = request.classItem;
  if (request.isPreview) {
    const { data } = await getClass({ path: { id } });
    return { uri: data.previewUrl, chapters: [] };
  }
  const { streamUrl, videoUrl, chapters } = await fetchPlayableClass(id);
  return streamUrl
    ? { uri: streamUrl, fallbackUri: videoUrl, chapters }
    : { uri: videoUrl, chapters };
}
