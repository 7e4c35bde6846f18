// What `runInBackground` can run. A job takes plain data and `isCancelled`, and
// gives plain data. For a phone, it and all that it calls must be worklets.
import { readLook } from "../../utils/guide/readLook";
import { compareLooks } from "../../utils/guide/stillness";
import { findMatch } from "../../utils/matching/findMatch";
import { drawOutline } from "../../utils/outline/drawOutline";
import * as pixelJobs from "../drawing/pixelJobs";

export default { ...pixelJobs, drawOutline, findMatch, compareLooks, readLook };
