import { LOW_SPACE_BYTES } from "../storage/diskSpace";
import { freeBytes } from "../storage/files";

// Android fails a recording at 50 MiB free, and other apps write while it runs.
const RESERVE_BYTES = 300e6;

export const videoRoomBytes = () => Math.floor(freeBytes() - RESERVE_BYTES);
export const hasRoomForVideo = () => videoRoomBytes() >= LOW_SPACE_BYTES;
